{% extends "layout.html" %}
{% import "macros/records.html" as record_ui %}
{% import "macros/ui.html" as ui %}
{% set section = "/withdrawn" if row.is_withdrawn else "/records/" ~ row.kind %}

{% block eyebrow %}
{{ ui.render_back_link(get_list_url(request) or section, "목록") }}
{{ ui.render_type_badge(record) }}
{% if row.kind != "complex" %}{{ ui.render_stage(record) }}{% endif %}
{% endblock %}
{% block title %}{{ get_payload_title(row.payload) }}{% endblock %}
{% block subtitle %}{{ row.id }} · 버전 {{ row.version }}{% endblock %}

{% block actions %}
{% if row.is_withdrawn %}
<form method="post" action="{{ build_record_url(request, row.kind, row.id, '/versions/%d/restore' % row.version) }}">
  {{ ui.render_csrf_input(request) }}
  <button class="button primary">{{ ui.render_icon("archive-restore") }}다시 게시</button>
</form>
{% else %}
<form method="post" action="{{ build_record_url(request, row.kind, row.id, '/withdraw') }}">
  {{ ui.render_csrf_input(request) }}
  <button class="button quiet">게시 철회</button>
</form>
<a class="button {{ 'primary' if row.kind == 'complex' }}" href="{{ build_edit_url(request, row.kind, row.id) }}">{{ ui.render_icon("pencil") }}수정</a>
{% if row.kind != "complex" %}<a class="button primary" href="{{ build_record_url(request, row.kind, row.id, '/stage') }}">{{ ui.render_icon("milestone") }}단계{{ "·절차" if record.procedure_steps|default([]) }} 변경</a>{% endif %}
{% endif %}
{% endblock %}

{% block content %}
{% if row.is_withdrawn %}
{% call ui.render_callout("archive") %}<strong>철회한 항목이라 앱에 보이지 않아요.</strong><p>{{ versions[0].reason or "" }}</p>{% endcall %}
{% endif %}
{% if drafts %}
{% call ui.render_callout("file-pen-line") %}
<strong>아직 게시하지 않은 초안이 있어요.</strong>
{% for draft in drafts %}
<p><a class="link" href="{{ build_draft_url(request, draft.id) }}">{{ draft.author }} · {{ draft.created_at|time }}</a> {{ ui.render_draft_badge(draft) }}</p>
{% endfor %}
{% endcall %}
{% endif %}

<div class="grid">
  <section class="card span-7">
    <header><h2>{{ "마지막으로 " if row.is_withdrawn }}게시한 내용</h2></header>
    {{ record_ui.render_description(record, description) }}
  </section>
  <div class="stack span-5">
    {{ record_ui.render_location_card(record, build_location_url(request, row.id) if row.kind == "project" and not row.is_withdrawn else none) }}
    {% if row.kind != "complex" %}
    <section class="card">
      <header><h2>주민이 보는 변경 기록</h2></header>
      {% for event in change_events %}
      <div class="list-row"><span class="badge">{{ labels.CHANGE_KIND_LABELS[event.kind] }}</span><p>{{ event.text }}</p><small>{{ event.at|date }}</small></div>
      {% else %}
      <p class="secondary">날짜가 밝혀진 소식이 아직 없어요.</p>
      {% endfor %}
    </section>
    {% endif %}
    <section class="card">
      <header><h2>편집 이력</h2></header>
      {% for entry in versions %}
      <a class="list-row" href="{{ build_record_url(request, row.kind, row.id, '/versions/%d' % entry.version) }}">
        <p><strong>버전 {{ entry.version }}</strong>{{ " · " ~ entry.reason if entry.reason }}<small>{{ entry.author }} · {{ entry.published_at|time }}</small></p>
        {% if entry.payload is none %}<span class="badge danger">철회</span>{% endif %}
        {{ ui.render_icon("chevron-right") }}
      </a>
      {% endfor %}
    </section>
  </div>
</div>
{% endblock %}
