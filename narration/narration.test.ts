import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clipName } from '../src/store/player/clips/names';
import { openPack } from '../test/pack';
import { narrate } from './job';
import { mandarinSounds, readingsOf } from './mandarin';
import { select } from './selection';

jest.mock('./encode', () => ({
  writeClip(file) {
    const files = jest.requireActual('node:fs');
    files.writeFileSync(file, 'sound');
  },
}));

describe('Mandarin', () => {
  it.each([
    ['无权处分', 'wu2 quan2 chu3 fen4'],
    ['债务的标的', 'zhai4 wu4 de biao1 di4'],
    ['项目的名称', 'xiang4 mu4 de ming2 cheng1'],
    ['应当载明', 'ying1 dang1 zai3 ming2'],
    ['返还应当', 'fan3 huan2 ying1 dang1'],
    ['还应当', 'hai2 ying1 dang1'],
    ['重新', 'chong2 xin1'],
    ['行纪人行使', 'hang2 ji4 ren2 xing2 shi3'],
    ['给付', 'ji3 fu4'],
    ['调解', 'tiao2 jie3'],
    ['视为要约', 'shi4 wei2 yao1 yue1'],
    ['为担保债务', 'wei4 dan1 bao3 zhai4 wu4'],
  ])('reads %s as %s', (text, reading) => {
    expect(readingsOf(text).join(' ')).toBe(reading);
  });

  it("writes Kokoro's phonemes", async () => {
    expect(await mandarinSounds('权利，是QQ。', async () => 'kjuː')).toBe('ʨʰɥɛ↗nli↘, ʂɨ↘ kjuː.');
  });

  it('has a reading for every character of the library', async () => {
    const rows = await (await openPack()).all('SELECT text_zh AS text FROM article');
    const characters = [...new Set(rows.flatMap(({ text }) => [...text]))].join('，');
    await expect(mandarinSounds(characters, async () => '')).resolves.toContain('↘');
  });
});

describe('the job', () => {
  let folder, speak, wanted;
  const run = (script = async (_, text) => text) =>
    narrate(wanted, folder, { sampleRate: 10, script, speak }, () => undefined);
  beforeEach(async () => {
    folder = fs.mkdtempSync(path.join(tmpdir(), 'narration-'));
    speak = jest.fn(async () => new Float32Array(10));
    wanted = await select(await openPack(), ['cc-2020:2-4'], ['zh', 'en']);
  });
  afterEach(() => fs.rmSync(folder, { recursive: true }));

  it('resumes where it was stopped, listing only whole clips', async () => {
    speak.mockResolvedValueOnce(new Float32Array(10)).mockRejectedValueOnce(new Error('Stopped'));
    await expect(run()).rejects.toThrow('Stopped');
    const index = JSON.parse(fs.readFileSync(path.join(folder, 'cc-2020.json'), 'utf8'));
    expect(Object.keys(index)).toEqual([clipName(wanted[0])]);
    expect(await run()).toMatchObject({ made: 5, kept: 1 });
  });

  it('remakes only a changed text, a changed reading or a lost file', async () => {
    await run();
    wanted[0].text += '。';
    fs.rmSync(path.join(folder, clipName(wanted[1])));
    expect(await run()).toMatchObject({ made: 2, kept: 4 });
    const otherReading = async (_, text) => text.replace('Article 4', 'Article four');
    expect(await run(otherReading)).toMatchObject({ made: 1, kept: 5 });
  });

  it.each(['cc-2020:9999', 'nothing', 'cc-2020:a'])('refuses the range %s', async (range) => {
    await expect(select(await openPack(), [range], ['zh'])).rejects.toThrow(range);
  });
});
