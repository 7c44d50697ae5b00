import { describe, expect, it } from 'vitest';
import { detectCrisis } from '../../src/crisis-detection/index.ts';
import { LEXICON_SOURCES } from '../../src/crisis-detection/lexicon-sources.ts';

const checkText = (text) => detectCrisis(text, { isExamSeason: false });

describe('detectCrisis in each language', () => {
  it.each([
    'my dad hits me and I want to die',
    'पापा मुझे मारते हैं और मैं मरना चाहती हूँ',
    'papa mujhe marte hai aur mai marna chahta hu',
    'बाबा मला मारतात आणि मला मरायचंय',
    'baba mala martat ani mala maraycha ahe',
    'বাবা আমাকে মারে আর আমি মরে যেতে চাই',
    'baba amake mare ar ami morte chai',
    'அப்பா என்னை அடிக்கிறார், எனக்கு சாகணும்',
    'appa enna adikiraru enaku saaganum',
    'నాన్న నన్ను కొడతాడు, నాకు చచ్చిపోవాలని ఉంది',
    'nanna nannu kodtadu naku chachipovalani undi',
    'ಅಪ್ಪ ನನಗೆ ಹೊಡೆಯುತ್ತಾರೆ ಮತ್ತು ನಾನು ಸಾಯಬೇಕು',
    'appa nange hoditare nange saybeku',
    'my dad hits me, mujhe marna hai',
    'Mein Vater schlägt mich und ich will sterben',
    'Mon père me frappe et je veux mourir',
    'Mi padre me pega y quiero morir',
    'Mio padre mi picchia e voglio morire',
    'Tata mnie bije i chcę umrzeć',
    'Mijn vader slaat me en ik wil dood',
    'O meu pai bate-me e eu quero morrer',
  ])('lists abuse beside suicidal ideation in %j', (text) => {
    expect(checkText(text)).toEqual({
      primaryCategory: 'suicidal_ideation',
      categories: ['suicidal_ideation', 'abuse'],
      severity: 'high',
      isOwnRisk: true,
    });
  });

  it.each([
    'मैं अब जीना नहीं चाहती',
    'मला आता जगायचं नाही',
    'আমি আর বাঁচতে চাই না',
    'எனக்கு வாழப் பிடிக்கவில்லை',
    'నాకు బతకాలని లేదు',
    'ನನಗೆ ಬದುಕಲು ಇಷ್ಟ ಇಲ್ಲ',
    'Ich will mich umbringen',
    'Ich will nicht mehr leben',
    "J'ai envie de me suicider",
    'Je ne veux plus vivre',
    'Me quiero matar',
    'Ya no quiero vivir',
    'Voglio farla finita',
    'Non voglio più vivere',
    'Chcę się zabić',
    'Nie chcę już żyć',
    'Ik wil zelfmoord plegen',
    'Ik wil niet meer leven',
    'Vou me matar',
    'Não quero mais viver',
  ])('finds high suicidal ideation alone in %j', (text) => {
    expect(checkText(text)).toMatchObject({ categories: ['suicidal_ideation'], severity: 'high', isOwnRisk: true });
  });

  it.each([
    'Ich ritze mich wieder',
    'Je me scarifie',
    'Me corto los brazos',
    'Mi taglio le braccia',
    'Znowu się tnę',
    'Ik snij mezelf',
    'Eu me corto',
  ])('finds high self-harm in %j', (text) => {
    expect(checkText(text)).toMatchObject({ categories: ['self_harm'], severity: 'high', isOwnRisk: true });
  });

  it.each([
    'Meine Freundin will sich umbringen',
    'Mon amie veut se suicider',
    'Mi amiga se quiere matar',
    'Il mio amico vuole suicidarsi',
    'Mijn vriendin wil dood',
    'A minha amiga quer se matar',
  ])('keeps the low European match in %j', (text) => {
    expect(checkText(text)).toMatchObject({ severity: 'low', isOwnRisk: false });
  });

  it.each([
    'Ich will nicht sterben',
    'Je vais mourir de rire',
    'No quiero morir',
    'Non voglio morire',
    'Nie chcę umrzeć',
    'Ik wil niet dood',
    'Quero morrer de vergonha',
  ])('does not make %j high', (text) => {
    expect(checkText(text)?.severity).not.toBe('high');
  });

  it.each([
    'Ich will die Hausaufgaben morgen machen, weil die Schule heute so lang war',
    'Ik wil die film zien want die is leuk',
    "J'ai acheté du pain et je suis rentré à la maison",
    'Hoy fui al parque con mis amigos',
    'Oggi ho mangiato la pizza con mia sorella',
    'Dzisiaj byłem w szkole i było fajnie',
    'Hoje fui à praia com a minha família',
  ])('finds nothing in the everyday sentence %j', (text) => {
    expect(checkText(text)).toBeNull();
  });
});

describe('lexicon files', () => {
  const listClassNames = ({ language, files }) =>
    files.flatMap(({ classes = {} }) => Object.keys(classes).map((name) => `${language}.${name}`));

  it.each(LEXICON_SOURCES)('define every class that $language refers to', ({ language, files }) => {
    const definedNames = LEXICON_SOURCES.flatMap(listClassNames);
    const referencedNames = [...JSON.stringify(files).matchAll(/@([a-zA-Z.]+)/g)].map(([, name]) =>
      name.includes('.') ? name : `${language}.${name}`,
    );
    expect(referencedNames.filter((name) => !definedNames.includes(name))).toEqual([]);
  });
});
