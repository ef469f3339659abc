import { plainText } from '@lectern/offline/search';
import type { IconName } from '@/ui';

// Beginnings of words, most of them shared by English, Portuguese and Spanish. The first wins.
const SUBJECTS: [IconName, RegExp][] = [
  ['lock-closed', /\b(secur|segur|cr[iy]pto)/],
  ['analytics', /\b(data\b|dados|e?statist|estadist|probab)/],
  ['code-slash', /\b(comput|software|programm|algorit|informatic|artificial)/],
  ['library', /\b(law\b|legal|direito|derecho|jurid|justi|crimin|rights)/],
  ['medkit', /\b(health|saude|salud|medic|nurs|enferm|odont|pharma|farmac|nutri|epidem)/],
  ['briefcase', /\b(business|manage|administra|gestao|financ|econom|account|contab|market)/],
  ['calculator', /\b(math|matemat|calcul|algebr|geometr)/],
  ['musical-notes', /\b(music|teatr|theat|danc)/],
  ['color-palette', /\b(art|arts|artes?|design|cinema|film)\b/],
  ['business', /\b(architec|arquitet|urban)/],
  ['language', /\b(langua|lingu|letras|tradu|transla)/],
  ['book', /\b(litera|writ|histor|philos|filos|humanit)/],
  ['leaf', /\b(bio|agr|ecolog|environ|ambient|zoo|veterin)/],
  ['planet', /\b(earth|terra|geo|astro|aero|planet|physics|fisica)/],
  ['construct', /\b(engineer|engenh|ingenier|mechanic|mecanic)/],
  ['people', /\b(soci|anthrop|antrop|politic|psych|psic|human)/],
  ['school', /\b(educa|pedagog|teach|ensino|professor)/],
  ['flask', /\b(chemi|quimic|scien|ciencia)/],
];

function iconIn(name: string): IconName | undefined {
  const plain = plainText(name);
  return SUBJECTS.find(([, pattern]) => pattern.test(plain))?.[0];
}

/** A picture to tell rows apart at a glance. It is decoration, so a near miss costs nothing. */
export function subjectIcon({ title, area }: { title: string; area: string }): IconName {
  return iconIn(title) ?? iconIn(area) ?? 'school';
}
