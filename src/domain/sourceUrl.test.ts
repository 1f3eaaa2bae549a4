import {classifySourceUrl, getHostName} from './sourceUrl';

it.each([
  ['https://example.org/notice.do?id=1', 'page'],
  ['HTTPS://EXAMPLE.ORG', 'page'],
  ['https://example.zip', 'page'],
  ['http://example.org/notice', 'insecure'],
  ['http://localhost@example.org', 'insecure'],
  ['https://example.org/고시.PDF', 'document'],
  ['https://example.org/download?name=plan.hwp&id=3', 'document'],
  ['javascript:alert(1)', 'blocked'],
  ['intent://scan#Intent;end', 'blocked'],
  ['file:///notice.pdf', 'blocked'],
])('classifies %s as %s', (url, expected) => {
  expect(classifySourceUrl(url)).toBe(expected);
});

it('does not take a user name for the host name', () => {
  expect(getHostName('https://seoul.go.kr@example.org:8443/notice')).toBe('example.org');
});
