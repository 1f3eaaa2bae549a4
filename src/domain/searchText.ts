import {getRegExp} from 'korean-regexp';

export const MAX_SEARCH_LENGTH = 60;

// These patterns do not match names such as 잠실3동 and 9호선, or the lot number in 12번지 3호.
const UNIT_NUMBER_PATTERNS = [
  /제?\d+\s*동\s*(\d+\s*층\s*)?제?[A-Z]?\d+\s*호(?!선)/gi, // 5동 301호
  /제?\d{3,4}\s*동(?![가-힣])(\s*\d{3,4}(?![\d가-힣]))?/g, // 101동, 101동 1203
  /\s(\d{1,2}|[A-Z가나])동(?![가-힣])/gi, // 5동, A동
  /(?<!번지\s*\d*)제?[A-Z]?(\d+-)?\d{3,4}\s*호(?![가-힣])/gi, // 1203호, 101-1203호
  /\d+\s*층(?![가-힣])/g,
];

// A result can lack this ending of a word: 삼성역 finds the station 삼성.
const OPTIONAL_SUFFIX_PATTERN = /(?<=..)(역|동|구|아파트)$/;

/** Returns the text that is sent to the server: in NFC, and without a unit number (동, 호). */
export function prepareSearchText(input: string): string {
  return UNIT_NUMBER_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ' '),
    input.normalize('NFC'),
  )
    .replace(/[\s,]+/g, ' ')
    .trim();
}

/** Returns a pattern that matches any word of `searchText`, also by its initials or half typed. */
export function createMatchPattern(searchText: string): RegExp {
  const alternatives = searchText
    .split(' ')
    .flatMap(word => [word, word.replace(OPTIONAL_SUFFIX_PATTERN, '')])
    .map(
      word =>
        getRegExp(word, {initialSearch: true, ignoreSpace: true, nonCaptureGroup: true}).source,
    );
  return new RegExp(`(${alternatives.join('|')})`, 'i');
}
