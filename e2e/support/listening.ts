import { expect, test, type Page } from '@playwright/test';
import { article, button, read, shown } from './app';

/** Headless Chromium has no voices. This engine speaks until the test calls `finishSpeaking`. */
export function installSpeech(languages: string[]) {
  const voices = languages.map((lang) => ({ lang, name: lang, localService: true }));
  let current;
  window.said = [];
  window.SpeechSynthesisUtterance = function (text) {
    this.text = text;
  };
  window.finishSpeaking = () => {
    const ended = current;
    current = undefined;
    ended?.onend();
  };
  const engine = Object.assign(new EventTarget(), {
    getVoices: () => voices,
    cancel: () => (current = undefined),
    speak(utterance) {
      current = utterance;
      window.said.push({ text: utterance.text, lang: utterance.voice.lang, rate: utterance.rate });
      utterance.onstart();
    },
  });
  Object.defineProperty(engine, 'speaking', { get: () => Boolean(current) });
  Object.defineProperty(window, 'speechSynthesis', { value: engine });

  window.actions = {};
  navigator.mediaSession.setActionHandler = (name, act) => (window.actions[name] = act);
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.element = this;
    return play.call(this);
  };
}

export const bar = (page: Page) => shown(page, 'player-bar');
export const said = (page: Page) => page.evaluate(() => window.said);
export const lastSaid = async (page: Page) => (await said(page)).at(-1)?.text ?? '';
export const openOptions = (page: Page) => button(bar(page), '循环、定时与下载').click();

export async function listen(page: Page, id) {
  await read(page, id);
  await article(page, id).getByTestId('play').click();
}

export async function speakUntil(page: Page, words: string) {
  await expect
    .poll(
      () =>
        page.evaluate(
          (wanted) => window.said.at(-1)?.text.includes(wanted) || window.finishSpeaking(),
          words,
        ),
      { intervals: [50], timeout: 30_000 },
    )
    .toBe(true);
}

export async function skipWithoutAac(page: Page) {
  const canPlay = () => new Audio().canPlayType('audio/mp4; codecs="mp4a.40.2"');
  test.skip(!(await page.evaluate(canPlay)), 'This build of Chromium has no AAC decoder.');
}
