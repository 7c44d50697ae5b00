import type { Page } from '@playwright/test';
import { setPreviewSetting } from '../support/device.ts';
import {
  addDrawing,
  addPhotos,
  drawKite,
  getPageText,
  pickFiles,
  pressButton,
  recordVoiceClip,
  startRecording,
  toggleFormat,
  typeWithFormat,
} from '../support/journal-editor.ts';
import { createPhoto } from '../support/sample-photos.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';

const SAMPLE_TEXT =
  'Took the long way back from tuition. The whole sky went orange and for ten minutes I forgot about boards.';

const TEXT_BY_SCRIPT = {
  devanagari: 'आज शाम आसमान नारंगी हो गया और मैं दस मिनट के लिए परीक्षा भूल गई।',
  tamil: 'இன்று மாலை வானம் ஆரஞ்சு நிறமாக மாறியது. பத்து நிமிடம் தேர்வை மறந்தேன்.',
  telugu: 'ఈరోజు సాయంత్రం ఆకాశం నారింజ రంగులోకి మారింది. పది నిమిషాలు పరీక్షలు మర్చిపోయాను.',
  kannada: 'ಇಂದು ಸಂಜೆ ಆಕಾಶ ಕಿತ್ತಳೆ ಬಣ್ಣವಾಯಿತು. ಹತ್ತು ನಿಮಿಷ ಪರೀಕ್ಷೆಯನ್ನು ಮರೆತೆ.',
  bengali: 'আজ সন্ধ্যায় আকাশ কমলা হয়ে গেল। দশ মিনিটের জন্য পরীক্ষার কথা ভুলে গেলাম।',
  mixed:
    'Everyone said hello today: नमस्ते from Riya, வணக்கம் from Kavin, నమస్కారం from Sai, ನಮಸ್ಕಾರ from Anu and নমস্কার from Mou.',
};

/** A new page that holds text when prepare runs. */
function createState(prepare: (page: Page) => Promise<unknown>, { text = SAMPLE_TEXT, ...state } = {}): ScreenState {
  return {
    path: '/write',
    ...state,
    async prepare({ page }) {
      await getPageText(page).fill(text);
      await prepare(page);
    },
  };
}

async function pressAndWait(page: Page, buttonNames: string[], expectedText: string) {
  for (const name of buttonNames) await page.getByRole('button', { name }).click();
  await page.getByText(expectedText).first().waitFor();
}

function createPaperState(paper: string, font: string): ScreenState {
  return createState(async (page) => {
    await pressButton(page, 'Paper and page options');
    for (const name of [paper, font]) await page.getByRole('radio', { name }).click();
  });
}

const scriptStates = Object.entries(TEXT_BY_SCRIPT).map(([script, text]) => [
  `script-${script}`,
  createState((page) => page.getByText('Saved').waitFor(), { text }),
]);

export const screens: ScreenDefinition[] = [
  {
    name: 'editor',
    route: '(active)/write',
    states: {
      writing: createState(
        async (page) => {
          await pressButton(page, 'More formatting');
          await typeWithFormat(page, 'Highlight', 'no timer on');
          await page.keyboard.insertText(' and make something ');
          await typeWithFormat(page, 'Bold', 'really bad.');
          await page.keyboard.press('Enter');
          await toggleFormat(page, 'Bulleted list');
          await typeWithFormat(page, 'Underline', 'find the big brush');
          await addPhotos(page, 2);
          await recordVoiceClip(page);
        },
        { path: '/write?promptId=12', text: 'Honestly? Paint again. I’d sit by the window with ' },
      ),
      empty: { path: '/write', prepare: ({ page }) => getPageText(page).waitFor() },
      formatting: createState(async (page) => {
        await pressButton(page, 'More formatting');
        await toggleFormat(page, 'Numbered list');
      }),
      ...Object.fromEntries(scriptStates),
      'plain-text': createState(async (page) => {
        await pressButton(page, 'Paper and page options');
        await page.getByRole('switch', { name: 'Simple text box' }).click();
      }),
      date: createState((page) => pressAndWait(page, ['Change the date'], 'Which day is this page for?')),
      discard: createState((page) =>
        pressAndWait(page, ['Paper and page options', 'Discard this page'], 'Keep writing'),
      ),
      'too-long': createState((page) => page.getByRole('alert').waitFor(), { text: `${SAMPLE_TEXT} `.repeat(950) }),
      'disk-full': createState(async (page) => {
        await page.evaluate(() => {
          window.previewServices.sessionManager.store.getState().accountServices.storage.setString = () => {
            throw new Error('No space left on device');
          };
        });
        await page.keyboard.insertText(' Almost.');
        await page.getByRole('alert').waitFor();
      }),
      'not-found': {
        path: '/write?entryId=unknown',
        prepare: ({ page }) => page.getByText('That page can’t be edited').waitFor(),
      },
      'draft-on-shelf': {
        path: '/journal',
        async prepare({ page }) {
          await pressButton(page, 'Write a page');
          await getPageText(page).fill(SAMPLE_TEXT);
          await page.getByText('Saved', { exact: true }).waitFor();
          await page.goBack();
          await page.getByText('Unfinished page').waitFor();
          await page.getByText('Kept as a draft').waitFor({ state: 'hidden' });
        },
      },
    },
  },
  {
    name: 'editor-paper',
    route: '(active)/write',
    states: {
      dotted: createPaperState('Dotted', 'Quick'),
      lined: createPaperState('Lined', 'Neat'),
      plain: createPaperState('Plain', 'Pen'),
      kraft: createPaperState('Kraft', 'Marker'),
    },
  },
  {
    name: 'editor-drawing',
    route: '(active)/write',
    states: {
      canvas: { path: '/write?tool=drawing', prepare: ({ page }) => drawKite(page) },
      erased: createState(async (page) => {
        await addDrawing(page);
        await pressButton(page, 'Draw');
        for (const name of ['Eraser', 'Thick']) await page.getByRole('radio', { name }).click();
        for (const y of [165, 420])
          await page.getByRole('img', { name: 'Drawing canvas' }).click({ position: { x: 180, y } });
        await pressButton(page, 'Undo');
      }),
      sheet: createState(async (page) => {
        await addDrawing(page);
        await pressAndWait(page, ['Drawing'], 'Remove');
      }),
    },
  },
  {
    name: 'editor-photos',
    route: '(active)/write',
    states: {
      caption: createState(async (page) => {
        await addPhotos(page, 1);
        await pressButton(page, 'Photo 1');
        await page.getByRole('textbox', { name: 'Caption' }).fill('the walk home');
      }),
      source: createState((page) => pressAndWait(page, ['Add photos'], 'Take a photo')),
      'camera-denied': createState((page) => pressAndWait(page, ['Add photos', 'Take a photo'], 'The camera is off'), {
        settings: { isCameraRefused: true },
      }),
      limit: createState((page) => addPhotos(page, 5)),
      'disk-full': createState(async (page) => {
        await setPreviewSetting(page, 'isDiskFull', true);
        await pickFiles(page, [await createPhoto(page, 0)]);
        await page.getByRole('alert').waitFor();
      }),
    },
  },
  {
    name: 'editor-voice',
    route: '(active)/write',
    states: {
      recording: createState((page) => startRecording(page, 3)),
      playback: createState(async (page) => {
        await recordVoiceClip(page);
        await pressAndWait(page, ['Voice clip,'], 'Remove');
        await page.getByRole('slider').click();
      }),
      discard: createState(async (page) => {
        await startRecording(page);
        await pressAndWait(page, ['Delete recording'], 'Delete this recording?');
      }),
      'disk-full': createState(async (page) => {
        await setPreviewSetting(page, 'isDiskFull', true);
        await startRecording(page);
        await pressAndWait(page, ['Stop and keep'], 'isn’t saved yet');
      }),
      denied: createState((page) => pressAndWait(page, ['Record a voice clip'], 'The microphone is off'), {
        settings: { isMicrophoneRefused: true },
      }),
      dictating: createState((page) => pressAndWait(page, ['Dictate'], 'Listening'), {
        settings: { dictationText: 'Riya made me laugh so hard I dropped my samosa' },
      }),
      dictated: createState(
        async (page) => {
          await pressButton(page, 'Dictate');
          await pressButton(page, 'Stop dictating');
          await getPageText(page).getByText('boards. Riya said "wow" <3').waitFor();
        },
        { settings: { dictationText: 'Riya said "wow" <3' } },
      ),
      'dictation-unsupported': createState((page) => pressAndWait(page, ['Dictate'], 'No dictation on this phone')),
    },
  },
];
