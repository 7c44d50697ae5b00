export { TalkToSomeoneScreen as default } from '../../features/screenings/talk-to-someone-screen';
