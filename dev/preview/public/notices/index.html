<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>예시 고시</title>
    <style>
      @font-face {
        font-family: Pretendard;
        font-weight: 400 700;
        src: url('/fonts/PretendardVariable.woff2');
      }
      body {
        margin: 0;
        padding: 24px 20px;
        color: #222;
        background: #fff;
        font: 15px/1.7 Pretendard;
        word-break: keep-all;
      }
      h1 {
        margin: 4px 0;
        font-size: 21px;
        line-height: 1.4;
      }
      header {
        padding-bottom: 16px;
        border-bottom: 2px solid #222;
      }
      aside {
        margin-top: 24px;
        padding: 14px;
        background: #f4f5f7;
      }
    </style>
  </head>
  <body>
    <header>
      <strong id="issuer"></strong>
      <h1 id="title"></h1>
      <time id="date"></time>
    </header>
    <p>관계 법령에 따라 위 사업의 내용을 다음과 같이 알립니다.</p>
    <ol>
      <li>사업의 위치와 규모: 붙임 도서와 같음</li>
      <li>사업 기간: 추진 여건에 따라 바뀔 수 있음</li>
      <li>관계 서류: 담당 부서에서 열람할 수 있음</li>
    </ol>
    <aside>개발용으로 지어낸 예시 문서입니다. 실제 사업이나 기관과 관계가 없습니다.</aside>
    <script>
      const parameters = new URLSearchParams(location.search);
      for (const name of ['issuer', 'title', 'date']) {
        document.getElementById(name).textContent = parameters.get(name);
      }
    </script>
  </body>
</html>
