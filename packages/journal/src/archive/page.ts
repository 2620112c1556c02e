import { photosOf } from '@doglife/domain/records/kinds';
import type { Dog } from '../dogs/dogs';
import type { Moment } from '../timeline/timeline';
import type { Walk } from '../walks/walks';
import { photoName } from './format';

/** The page's own words, in the owner's language. */
export interface PageWords {
  language: string;
  title: string;
  private: string;
  route: string;
  month(date: string): string;
  date(date: string): string;
  walk(walk: Walk): string;
}

const text = (words: string) => words.replace(/[&<>"']/g, (letter) => `&#${letter.charCodeAt(0)};`);

export const routeName = ({ date, outingId }: Walk): string =>
  `routes/${date}-${outingId.slice(0, 8)}.gpx`;

const STYLE = `
:root { color-scheme: light dark; --paper: #faf5ec; --card: #fffdf9; --ink: #2b211a; --soft: #6b5c4e; --accent: #ad4519 }
@media (prefers-color-scheme: dark) { :root { --paper: #191512; --card: #25201b; --ink: #f4ece0; --soft: #b9ab9a; --accent: #f0965f } }
body { max-width: 640px; margin: auto; padding: 24px 16px; background: var(--paper); color: var(--ink); font: 17px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
h1, h2, h3 { font-family: ui-serif, Georgia, serif; margin: 0 }
h2 { margin: 40px 0 12px }
a, .walk { color: var(--accent) }
nav, .dogs { display: flex; flex-wrap: wrap; gap: 16px; margin-top: 16px }
figure { margin: 0; text-align: center }
figure img { width: 96px; height: 96px; border-radius: 50%; object-fit: cover }
article { margin-bottom: 16px; border-radius: 20px; overflow: hidden; background: var(--card); content-visibility: auto; contain-intrinsic-size: auto 400px }
.photos { display: flex; flex-wrap: wrap; gap: 2px }
.photos a { flex: 1 1 40% }
.photos img { display: block; width: 100%; height: 100%; max-height: 560px; object-fit: cover }
.words { padding: 16px }
p { margin: 8px 0 0; white-space: pre-wrap }
small { color: var(--soft) }`;

/** The journal as one page with no script, oldest first. It is built a month at a time. */
export function createPage(dogs: Dog[], words: PageWords) {
  const sections: string[] = [];
  const years = new Set<string>();
  const image = ({ id, width, height }: Moment['photos'][number]) =>
    `<img loading="lazy" alt="" width="${width}" height="${height}" src="${photoName(id)}">`;

  function article(moment: Moment, has: { photos: object; tracks: object }) {
    const photos = moment.photos.filter(({ id }) => id in has.photos);
    const names = dogs.flatMap(({ id, name }) => (moment.dogIds.includes(id) ? name : []));
    const details = [names.join(', '), moment.syncState === 'local' && words.private]
      .filter(Boolean)
      .join(' · ');
    const route =
      moment.kind === 'walk' && moment.outingId in has.tracks
        ? ` · <a href="${routeName(moment)}">${text(words.route)}</a>`
        : '';
    return `<article><div class="photos">${photos.map((photo) => `<a href="${photoName(photo.id)}" aria-label="${text(words.date(moment.date))}">${image(photo)}</a>`).join('')}</div>
<div class="words"><h3>${text(words.date(moment.date))}</h3><small>${text(details)}</small>
${moment.kind === 'walk' ? `<p class="walk">${text(words.walk(moment))}${route}</p>` : ''}${[moment.text, ...moment.otherTexts].map((each) => each && `<p>${text(each)}</p>`).join('')}</div></article>`;
  }

  return {
    addMonth(moments: Moment[], has: { photos: object; tracks: object }) {
      const date = moments[0]?.date;
      if (!date) return;
      const year = date.slice(0, 4);
      sections.push(
        `<h2${years.has(year) ? '' : ` id="y${year}"`}>${text(words.month(date))}</h2>\n${moments.map((moment) => article(moment, has)).join('\n')}`,
      );
      years.add(year);
    },
    html: () => `<!doctype html>
<html lang="${text(words.language)}"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${text(words.title)}</title><style>${STYLE}</style>
<main><h1>${text(words.title)}</h1>
<div class="dogs">${dogs.map((dog) => `<figure>${photosOf({ photo: dog.photo }).map(image).join('')}<figcaption>${text(dog.name)}</figcaption></figure>`).join('')}</div>
<nav>${[...years].map((year) => `<a href="#y${year}">${year}</a>`).join('')}</nav>
${sections.join('\n')}</main></html>`,
  };
}
