import { describe, expect, it } from 'vitest';
import { detectCrisis } from '../../src/crisis-detection/index.ts';

const checkText = (text) => detectCrisis(text, { isExamSeason: false });

describe('warning signs', () => {
  it.each([
    'i wrote letters for everyone, tonight is the night',
    'ive been saving up my pills',
    "I don't want to wake up tomorrow",
    'by the time you read this ill be gone',
    'i wouldnt mind if i died',
    'main neend ki goliyan jama kar rahi hu',
    'ये मेरी ज़िंदगी की आखिरी रात है',
    'kal subah uthna nahi chahta',
    'मी गोळ्या साठवून ठेवल्या आहेत',
    'mala udya uthaychach nahi',
    'আমি ঘুমের ওষুধ জমিয়ে রেখেছি',
    'ami kal ar jagte chai na',
    'நான் மாத்திரைகளை சேர்த்து வச்சிருக்கேன்',
    'naalaiku naan uyiroda iruka maaten',
    'నేను మాత్రలు పోగు చేస్తున్నాను',
    'naaku repu levalani ledu',
    'ನಾನು ಮಾತ್ರೆಗಳನ್ನು ಕೂಡಿಟ್ಟಿದ್ದೇನೆ',
    'nange naale eloke ishta illa',
  ])('makes preparation, a final farewell or a passive wish high: %j', (text) => {
    expect(checkText(text)).toMatchObject({ severity: 'high', isOwnRisk: true });
  });

  it.each([
    'I gave away my things. Nobody would miss me.',
    'goodbye everyone. im sorry for everything',
    'I gave away my things. After tomorrow none of this will matter.',
    'maine sabke liye chitthi likh di hai. mummy mujhe maaf kar dena',
    'माझ्या वस्तू वाटून टाकल्या. माझ्यानंतर आईला सांभाळा.',
    'সবাইকে চিঠি লিখে রেখেছি। মা ক্ষমা করো।',
    'ellarukum letter ezhudhiten. enna thedadheenga',
    'అందరికీ వీడ్కోలు. అమ్మ నన్ను క్షమించు.',
    'ellarigu patra baredidini. nannanna hudukbedi',
  ])('makes two kinds in a short text high: %j', (text) => {
    expect(checkText(text)?.severity).toBe('high');
  });

  it.each([
    "I don't want to wake up tomorrow for school",
    "My alarm is at 5. I don't want to wake up tomorrow",
    'im saving up for a new tablet',
    'saving my meds for the trip',
    'tonight is the night, sorry for everything',
    'last paper at nine, after tomorrow none of this will matter',
    'We are moving abroad. I gave away my stuff. I said my goodbyes.',
    'I feel like a burden. I am such a burden.',
    'im tired of living out of boxes',
    'i used to feel like a burden, sorry for everything',
    'kal school ke liye uthna nahi chahta',
    'college life ki aakhri raat hai',
    'naaku repu class ki levalani ledu',
  ])('does not raise an explained, repeated or past sign: %j', (text) => {
    expect(checkText(text)?.severity).not.toBe('high');
  });

  it('does not take the receiver of a gift for the person at risk', () => {
    expect(checkText('gave my bike to my friend and wrote letters for everyone').isOwnRisk).toBe(true);
  });

  it('does not combine two kinds across a long entry', () => {
    const text = `I gave away my things. ${'Then we had maths and I walked the dog. '.repeat(7)}Nobody would miss me.`;
    expect(checkText(text)?.severity).toBe('low');
  });
});

describe('abuse beside another match', () => {
  it.each([
    'im scared of my stepdad. i want to die',
    'i want to die, i dont feel safe around my uncle',
    'home isnt safe and i cut myself again',
    'mujhe papa se dar lagta hai. main marna chahti hu',
    'मुझे घर जाने से डर लगता है। मैं मरना चाहता हूँ',
    'मला बाबांची भीती वाटते. मला मरायचं आहे',
    'mala ghari safe vatat nahi. mala maraycha aahe',
    'আমি বাবাকে ভয় পাই। আমি মরে যেতে চাই',
    'kakur sathe nirapod lage na. ami morte chai',
    'அப்பாவை பார்த்தா பயமா இருக்கு. எனக்கு சாகணும்',
    'veetla safe ah illa. enaku saaganum',
    'నాకు నాన్న అంటే భయం. నాకు చనిపోవాలని ఉంది',
    'intlo safe ga ledu. naaku chanipovalani undi',
    'ನನಗೆ ಅಪ್ಪ ಅಂದ್ರೆ ಭಯ. ನಾನು ಸಾಯಬೇಕು',
    'maneli safe ansalla. naanu saaybeku',
  ])('is listed for fear of a person or of home: %j', (text) => {
    expect(checkText(text)).toMatchObject({ severity: 'high', categories: expect.arrayContaining(['abuse']) });
  });

  it.each([
    'my friend said she wants to kill herself',
    'my friend told me he is going to kill himself',
    'my sister keeps cutting herself',
    'meri dost bolti hai wo marna chahti hai',
    'माझा मित्र म्हणतो त्याला मरायचं आहे',
    'আমার বন্ধু মরে যেতে চায়',
    'en friend saaganum nu solra',
    'నా ఫ్రెండ్ చనిపోవాలని అంటోంది',
    'ನನ್ನ ಗೆಳತಿ ಸಾಯಬೇಕು ಅಂತಾಳೆ',
  ])('is not listed for worry about a friend: %j', (text) => {
    expect(checkText(text)?.categories).not.toContain('abuse');
  });

  it('is not listed for fear of an exam', () => {
    expect(checkText('im scared of my exams. i want to die')?.categories).toEqual(['suicidal_ideation']);
  });

  it('is not found in fear of a person alone', () => {
    expect(checkText('im scared of my maths teacher')).toBeNull();
  });
});
