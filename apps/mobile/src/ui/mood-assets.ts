import type { Mood } from '@wellness/domain';
import type { AnimationObject } from 'lottie-react-native';
import angryAnimation from '../../assets/moods/angry.json';
import angryImage from '../../assets/moods/angry.svg';
import anxiousAnimation from '../../assets/moods/anxious.json';
import anxiousImage from '../../assets/moods/anxious.svg';
import calmAnimation from '../../assets/moods/calm.json';
import calmImage from '../../assets/moods/calm.svg';
import gratefulAnimation from '../../assets/moods/grateful.json';
import gratefulImage from '../../assets/moods/grateful.svg';
import happyAnimation from '../../assets/moods/happy.json';
import happyImage from '../../assets/moods/happy.svg';
import okayAnimation from '../../assets/moods/okay.json';
import okayImage from '../../assets/moods/okay.svg';
import sadAnimation from '../../assets/moods/sad.json';
import sadImage from '../../assets/moods/sad.svg';
import tiredAnimation from '../../assets/moods/tired.json';
import tiredImage from '../../assets/moods/tired.svg';

export const MOOD_ASSETS: Record<Mood, { image: number; animation: AnimationObject }> = {
  happy: { image: happyImage, animation: happyAnimation },
  calm: { image: calmImage, animation: calmAnimation },
  grateful: { image: gratefulImage, animation: gratefulAnimation },
  okay: { image: okayImage, animation: okayAnimation },
  tired: { image: tiredImage, animation: tiredAnimation },
  anxious: { image: anxiousImage, animation: anxiousAnimation },
  sad: { image: sadImage, animation: sadAnimation },
  angry: { image: angryImage, animation: angryAnimation },
};
