<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <link rel="icon" href="data:," />
    <title>동네예정</title>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
