{% extends "layout.html" %}
{% import "macros/fields.html" as fields with context %}
{% import "macros/ui.html" as ui %}
{% set section = "/records/" ~ kind %}
{% set draft_id = request.query_params.get("draft_id") %}
{% set record_url = build_draft_url(request, draft_id|int) if draft_id else build_record_url(request, kind, record_id) if record_id else section %}

{% block eyebrow %}{{ ui.render_back_link(record_url, "돌아가기") }}{% endblock %}
{% block title %}{{ labels.RECORD_KIND_LABELS[kind] ~ " 수정" if record_id else "새 " ~ labels.RECORD_KIND_LABELS[kind] }}{% endblock %}
{% block subtitle %}출처가 밝힌 만큼만 적고, 모르는 값은 비워 두세요.{% endblock %}

{% block content %}
<form class="stack" method="post" action="?{{ request.url.query }}" novalidate autocomplete="off" data-unsaved="{{ (request.method == 'POST')|lower }}">
  {# The Enter key presses a form's first submit button, which must not be a row command. #}
  <button hidden></button>
  {{ fields.render_summary() }}
  {{ ui.render_csrf_input(request) }}{{ form.base_version }}{{ form.draft_digest }}
  {% block fields %}{% endblock %}
  <footer class="action-bar">
    <p class="secondary">게시하기 전에 달라지는 내용을 확인할 수 있어요.</p>
    <a class="button quiet" href="{{ record_url }}">취소</a>
    {{ ui.render_skip_link(next_url) }}
    <button class="button primary">저장하고 미리보기</button>
  </footer>
</form>
{% endblock %}
