/** Text in brackets. A number in parentheses is kept, because it tells two sites apart. */
const REMARK = /\((?!\d+\))[^()]*\)|\[[^[\]]*\]/g;
/** Words at the end of a title that name the work and not the site. */
const WORK_SUFFIX = /(?: (?:건립|조성|신설|신축|설립|건설))? ?(?:정비사업|사업|공사)?$/;
const ABBREVIATIONS: [RegExp, string][] = [
  [/(\S)(초|중|고)등?학교/, '$1$2'],
  [/(?:일반)?산업단지/, '산단'],
  [/ ?아파트 (?=재건축|리모델링)/, ' '],
];

function removeRemarks(text: string): string {
  return text.replace(REMARK, '').replace(/\s+/g, ' ').trim();
}

/** Shortens an official title for the caption of a pin: 새솔초등학교 신설 becomes 새솔초. */
export function shortenProjectTitle(title: string): string {
  let label = removeRemarks(title).replace(WORK_SUFFIX, '');
  for (const [pattern, replacement] of ABBREVIATIONS) {
    label = label.replace(pattern, replacement);
  }
  return label || title;
}

/** The building icon beside the name already says 아파트. */
export function shortenComplexName(name: string): string {
  return removeRemarks(name).replace(/ ?아파트$/, '') || name;
}

/** Omits the end points that follow the name of an expressway. */
export function shortenLineName(name: string): string {
  return removeRemarks(name).replace(/(고속도로) .+$/, '$1') || name;
}
