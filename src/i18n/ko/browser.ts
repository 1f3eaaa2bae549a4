export const browser = {
  openExternally: '브라우저에서 열기',
  openFailed: '브라우저를 열지 못했어요',
  downloading: '문서를 다운로드 폴더에 내려받고 있어요',
  downloadFailed: '문서를 내려받으려면 브라우저에서 열어 주세요',
  loadFailed: '페이지를 열지 못했어요',
  loadFailedHint: '주소가 바뀌었거나 기관 사이트가 응답하지 않아요.',
  offlineHint: '출처 원문은 인터넷에 연결되어야 볼 수 있어요.',
  insecure: {
    title: '앱 안에서는 열 수 없는 페이지예요',
    description: '보안 연결(https)을 쓰지 않는 주소라서 브라우저에서 열어야 해요.',
  },
  document: {
    title: '문서 파일이에요',
    description:
      'PDF나 한글(HWP) 같은 문서는 앱 안에서 볼 수 없어요. 브라우저에서 내려받아 열어 주세요.',
  },
  blocked: {
    title: '열 수 없는 주소예요',
    description: '웹 주소(http, https)가 아니어서 열지 않았어요.',
  },
};
