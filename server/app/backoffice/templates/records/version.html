{% extends "layout.html" %}
{% import "macros/records.html" as record_ui %}
{% import "macros/ui.html" as ui %}
{% set section = "/records/" ~ row.kind %}

{% block eyebrow %}{{ ui.render_back_link(build_record_url(request, row.kind, row.id), get_payload_title(row.payload)) }}{% endblock %}
{% block title %}버전 {{ entry.version }}{{ " · 게시 철회" if entry.payload is none }}{% endblock %}
{% block subtitle %}{{ entry.author }} · {{ entry.published_at|time }}{{ " · " ~ entry.reason if entry.reason }}{% endblock %}

{% block actions %}
{% if entry.payload is not none and entry.version != row.version %}
<form method="post" action="{{ build_record_url(request, row.kind, row.id, '/versions/%d/restore' % entry.version) }}">
  {{ ui.render_csrf_input(request) }}
  <button class="button primary">{{ ui.render_icon("undo-2") }}이 버전으로 되돌리기</button>
</form>
{% endif %}
{% endblock %}

{% block content %}
{% if differences %}
<section class="card">
  <header><h2>앞 버전과 달라진 내용</h2></header>
  {{ record_ui.render_differences(differences) }}
</section>
{% endif %}
<div class="grid">
  <section class="card span-7">
    <header><h2>전체 내용</h2></header>
    {{ record_ui.render_description(record, description) }}
  </section>
  <div class="span-5">{{ record_ui.render_location_card(record) }}</div>
</div>
{% endblock %}
