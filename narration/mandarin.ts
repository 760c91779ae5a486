import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pinyin } from 'pinyin-pro';
import { parse } from 'yaml';

const LISTED = Object.entries(
  parse(readFileSync(path.join(__dirname, 'pronunciation.yaml'), 'utf8')) as Record<string, string>,
)
  .map(([word, reading]) => ({ word, syllables: reading.split(' ') }))
  .sort((one, other) => one.word.length - other.word.length);

/** Numbered pinyin for each character of a run of Chinese. */
export function readingsOf(run: string): string[] {
  const readings = pinyin(run, { type: 'array', toneType: 'num', toneSandhi: false });
  for (const { word, syllables } of LISTED) {
    for (let at = run.indexOf(word); at >= 0; at = run.indexOf(word, at + 1)) {
      readings.splice(at, word.length, ...syllables);
    }
  }
  return readings.map((reading, at) =>
    run[at] === '不' && readings[at + 1]?.endsWith('4') ? 'bu2' : reading,
  );
}

const table = (pairs: string): Record<string, string> =>
  Object.fromEntries(pairs.split(/\s+/).map((pair) => pair.split('=')));

// The symbols that Kokoro was trained on. In a final, * is where the tone's arrow goes.
const INITIALS = table(
  'b=p p=pʰ m=m f=f d=t t=tʰ n=n l=l g=k k=kʰ h=x j=ʨ q=ʨʰ x=ɕ zh=ꭧ ch=ꭧʰ sh=ʂ r=ɻ z=ʦ c=ʦʰ s=s',
);
const FINALS = table(
  `a=a* ai=ai* an=a*n ang=a*ŋ ao=au* e=ɤ* ei=ei* en=ə*n eng=ə*ŋ er=ɚ* o=wo* ou=ou* ong=ʊ*ŋ
   i=i* ia=ja* ian=jɛ*n iang=ja*ŋ iao=jau* ie=je* in=i*n ing=i*ŋ io=jo* iong=jʊ*ŋ iu=jou* iou=jou*
   u=u* ua=wa* uai=wai* uan=wa*n uang=wa*ŋ ui=wei* uei=wei* un=wə*n uen=wə*n ueng=wə*ŋ uo=wo*
   ü=y* üe=ɥe* üan=ɥɛ*n ün=y*n`,
);
const TONES = ['', '→', '↗', '↓', '↘'];

function syllableSounds(syllable: string): string {
  const plain = syllable
    .replace(/^yu/, 'ü')
    .replace(/^yi?/, 'i')
    .replace(/^wu?/, 'u')
    .replace(/^([jqx])u/, '$1ü');
  const [, initial = '', final = '', tone = 0] =
    /^([zcs]h|[^aeiouü])?(\D+)(\d)?$/.exec(plain) ?? [];
  const sounds = final === 'i' && /^[zcsr]/.test(initial) ? 'ɨ*' : FINALS[final];
  if (!sounds) throw new Error(`No reading for "${syllable}". Add it to pronunciation.yaml.`);
  return (INITIALS[initial] ?? '') + sounds.replace('*', TONES[Number(tone)] ?? '');
}

const PAUSES = table('，=, 、=, 。=. ；=; ：=: ！=! ？=?');
const WORDS = new Intl.Segmenter('zh', { granularity: 'word' });

function runSounds(run: string): string {
  const syllables = readingsOf(run).map(syllableSounds);
  return [...WORDS.segment(run)]
    .map(({ index, segment }) => syllables.slice(index, index + segment.length).join(''))
    .join(' ');
}

/** Chinese in Kokoro's phonemes, with a space between words. `latin` gives those of other words. */
export async function mandarinSounds(
  text: string,
  latin: (word: string) => Promise<string>,
): Promise<string> {
  let sounds = '';
  for (const [token, run, word] of text.matchAll(/([\u3400-\u9fff〇]+)|([a-z]+)|./gi)) {
    if (run) sounds += ` ${runSounds(run)}`;
    else sounds += word ? ` ${await latin(word)}` : (PAUSES[token] ?? '');
  }
  return sounds.trim();
}
