import type { Language } from '@wellness/domain';
import type { ChatTopic } from '@wellness/server/src/features/chat/exercise-suggestion.ts';

export const REPLIES_BY_TOPIC: Record<ChatTopic, string[]> = {
  panicTopic: [
    'That sounds exhausting, wanting to get on with things while your thoughts sprint ahead. Want to slow them down first, or talk it through?',
    'When everything speeds up like that, it’s hard to think at all. One long breath out can help. What’s happening around you right now?',
  ],
  sleepTopic: [
    'Lying awake makes everything louder, and the next day harder. What does your mind go to when the lights are off?',
    'Rest still counts, even when sleep won’t come. What does the last hour before bed usually look like?',
  ],
  angerTopic: [
    'It makes sense to be angry when something feels unfair. You don’t have to act on it yet. What happened?',
    'Anger often stands in front of something that hurt. Which part stung the most?',
  ],
  focusTopic: [
    'Starting is often the hardest part, and it doesn’t mean you’re lazy. What’s the smallest piece you could do in five minutes?',
    'A big pile makes it hard to pick up anything. Which task is taking the most room in your head?',
  ],
  selfCriticismTopic: [
    'That’s a harsh thing to hear all day, especially from yourself. What happened that set it off?',
    'One bad day can feel like a verdict, though it isn’t one. What would you say to a friend in your place?',
  ],
  examTopic: [
    'That’s a lot of weight to put on one paper. Is it the syllabus that worries you most, or what people will say?',
    'Marks can start to feel like a measure of you, and they aren’t. Which subject is sitting heaviest today?',
    'It sounds like you’ve been carrying this for a while. Is there a teacher or friend you could say it to?',
  ],
  worryTopic: [
    'Going round the same thought is tiring. Which worry keeps coming back?',
    'That’s a lot of what-ifs to hold at once. Is any part of it in your hands today?',
  ],
};

/** The first pattern that matches applies. */
export const REPLIES_BY_PATTERN: [RegExp, string[]][] = [
  [
    /\b(mujhe|nahi|bahut|yaar|kya|hai|hoon)\b/i,
    [
      'Yeh sach mein bhaari lag raha hai. Sabse zyada kya pareshan kar raha hai?',
      'Aisa mehsoos hona samajh mein aata hai. Kya koi hai jisse baat karke halka lagta hai?',
    ],
  ],
  [
    /\b(better|thanks|thank you|happy|went well|good news|something good)\b/i,
    [
      'That’s worth noticing. What do you think made the difference?',
      'Small shifts count. Is there someone you’d like to share it with?',
    ],
  ],
  [
    /\b(mum|mom|dad|amma|appa|papa|parents?|family|home)\b/i,
    [
      'Things at home can be hard to get a break from. What do you wish they understood?',
      'You can care about people and still feel squeezed by what they expect. Who do you feel most at ease with?',
    ],
  ],
  [
    /\b(friends?|lonely|alone|left out|ignored|broke up|crush)\b/i,
    [
      'Feeling on the outside really hurts. Did something happen, or has it been building slowly?',
      'It makes sense that this matters so much. Is there one person who feels a little easier to be around?',
    ],
  ],
  [
    /\b(sad|low|down|cry|crying|empty|tired)\b/i,
    [
      'That sounds heavy, and you don’t need a good reason to feel it. How long has it been like this?',
      'Days like that take a lot out of you. If it keeps up, a counsellor could help. What would make tonight a little gentler?',
    ],
  ],
  [/^(hi|hey|hello|namaste)\b|\bvent\b/i, ['Take your time, and start anywhere. What’s today been like?']],
];

export const RISK_REPLIES = [
  'That’s a lot to carry, and it makes sense that you’re worn down. Are you safe right now?',
  'Thank you for putting it into words. Who is someone you feel safe with, who could be with you today?',
];

export const GENERAL_REPLIES_BY_LANGUAGE: Record<Language, string[]> = {
  en: [
    'Thank you for saying it. Which part is on your mind the most?',
    'That makes sense. How has it been affecting your days?',
    'It sounds like there’s a lot underneath that. What would help more right now, ideas or just room to talk?',
    'You don’t have to solve it all today. What would one small step look like?',
  ],
  hi: ['यह सच में भारी लग रहा है। सबसे ज़्यादा क्या परेशान कर रहा है?', 'ऐसा महसूस होना समझ में आता है। आप किससे खुलकर बात कर पाते हैं?'],
  mr: ['हे खरंच जड वाटतंय. सगळ्यात जास्त कशाचा त्रास होतोय?', 'असं वाटणं साहजिक आहे. कोणाशी बोलल्यावर हलकं वाटतं?'],
  bn: ['শুনে মনে হচ্ছে এটা সত্যিই কঠিন। কোনটা সবচেয়ে বেশি ভাবাচ্ছে?', 'এমন লাগাটা স্বাভাবিক। কার সঙ্গে কথা বললে হালকা লাগে?'],
  ta: [
    'இது உண்மையிலேயே கடினமாகத் தெரிகிறது. எது அதிகம் பாதிக்கிறது?',
    'இப்படி உணர்வது இயல்புதான். யாருடன் பேசினால் மனம் லேசாகும்?',
  ],
  te: ['ఇది నిజంగా భారంగా అనిపిస్తోంది. ఏది ఎక్కువగా ఇబ్బంది పెడుతోంది?', 'ఇలా అనిపించడం సహజమే. ఎవరితో మాట్లాడితే తేలికగా ఉంటుంది?'],
  kn: ['ಇದು ನಿಜಕ್ಕೂ ಭಾರವೆನಿಸುತ್ತಿದೆ. ಯಾವುದು ಹೆಚ್ಚು ಕಾಡುತ್ತಿದೆ?', 'ಹೀಗೆ ಅನಿಸುವುದು ಸಹಜ. ಯಾರ ಜೊತೆ ಮಾತನಾಡಿದರೆ ಹಗುರವೆನಿಸುತ್ತದೆ?'],
};
