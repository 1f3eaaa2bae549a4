{% extends "document.html" %}
{% import "macros/ui.html" as ui %}
{% set icon, heading, advice = {
  403: ("timer-off", "오래된 화면이에요", "뒤로 가서 입력한 내용을 복사해 두고, 새로 고친 뒤 다시 보내 주세요."),
  404: ("search-x", "페이지를 찾을 수 없어요", "주소가 바뀌었거나 이미 처리한 항목일 수 있어요."),
  413: ("weight", "보낸 내용이 너무 커요", "뒤로 가서 파일을 나누거나 노선의 좌표 수를 줄여 주세요."),
  503: ("database", "데이터베이스에 연결할 수 없어요", "잠시 뒤에 다시 시도해 주세요. 입력한 내용도 함께 다시 보내요."),
}.get(status_code, ("circle-alert", "요청을 처리하지 못했어요", "뒤로 가서 다시 시도해 주세요.")) %}

{% block title %}{{ heading }}{% endblock %}

{% block body %}
<main class="standalone">
  <div class="card">
    <span class="tile">{{ ui.render_icon(icon, 22) }}</span>
    <div>
      <h1>{{ heading }}</h1>
      <p class="secondary">{{ advice }}</p>
    </div>
    {% if status_code == 503 %}
    <button class="button primary large" data-reload>다시 시도</button>
    {% else %}
    <a class="button primary large" href="/">할 일로 가기</a>
    {% endif %}
  </div>
</main>
{% endblock %}
