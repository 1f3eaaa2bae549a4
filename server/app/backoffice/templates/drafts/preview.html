{% extends "layout.html" %}
{% import "macros/fields.html" as fields with context %}
{% import "macros/records.html" as record_ui %}
{% import "macros/ui.html" as ui %}
{% set section = "/drafts" %}
{% set is_withdrawal = draft.payload is none %}
{% set problem_fields = review.problems|map(attribute="field")|list %}
{% set is_stale = "base_version" in problem_fields %}
{% set blocking_problems = review.problems|rejectattr("field", "eq", "reason")|list %}

{% block eyebrow %}
{% if get_list_url(request) %}
{{ ui.render_back_link(get_list_url(request), "목록") }}
{% elif import_run_id %}
{{ ui.render_back_link("/imports/" ~ import_run_id, "가져오기 결과") }}
{% else %}
{{ ui.render_back_link("/drafts", "초안") }}
{% endif %}
{{ ui.render_draft_badge(draft) }}{{ ui.render_type_badge(record) }}
{% endblock %}
{% block title %}{{ record.title if record.title is defined else record.name }}{% endblock %}
{% block subtitle %}
게시 전 미리보기 · {{ get_region_labels().get(record.region_code) ~ " · " if record.region_code is defined }}{{ draft.author }} · {{ draft.created_at|time }}
{% if review.published %}· <a class="link" href="{{ build_record_url(request, draft.record_kind, draft.record_id) }}">게시한 내용 보기</a>{% endif %}
{% endblock %}

{% block actions %}
<button class="button quiet" form="discard-form">초안 버리기</button>
{% if not is_withdrawal %}
<a class="button" href="{{ build_edit_url(request, draft.record_kind, draft.record_id, draft_id=draft.id) }}">{{ ui.render_icon("pencil") }}초안 고치기</a>
{% endif %}
{% endblock %}

{% block content %}
<form id="discard-form" method="post" action="{{ build_draft_url(request, draft.id, '/discard') }}" data-confirm="초안을 버릴까요? 되돌릴 수 없어요." hidden>
  {{ ui.render_csrf_input(request) }}{{ form.draft_digest(id=false) }}
</form>

{% if blocking_problems %}
{% call ui.render_callout("circle-alert", is_danger=true) %}
<strong>이대로는 게시할 수 없어요.</strong>
{% for problem in blocking_problems %}<p>{{ problem.message }}</p>{% endfor %}
{% endcall %}
{% endif %}
{% if draft.review_note %}
{% call ui.render_callout("scan-search") %}
<strong>게시하기 전에 출처를 확인해 주세요.</strong>
<p>{{ draft.review_note }}</p>
{% for source in record.sources|default([]) %}<p>{{ record_ui.render_source_link(source) }}</p>{% endfor %}
{% endcall %}
{% endif %}
{% if is_withdrawal %}
{% call ui.render_callout("archive") %}
<strong>철회하면 지도, 검색, 소식에서 모두 사라져요.</strong>
<p>잘못 등록한 항목에 써요. 사업이 실제로 중단되거나 취소됐다면 철회하지 말고 상태를 바꿔 주세요.</p>
{% endcall %}
{% elif review.published and review.published.is_withdrawn %}
{% call ui.render_callout("archive-restore") %}<strong>철회했던 항목이 앱에 다시 보이게 돼요.</strong>{% endcall %}
{% elif review.is_unchanged %}
{% call ui.render_callout("equal") %}<strong>게시한 내용과 똑같아요.</strong><p>게시해도 새 버전이나 소식은 생기지 않아요.</p>{% endcall %}
{% endif %}

{% if is_stale and concurrent_differences %}
<section class="card">
  <header><h2>그사이 게시된 수정</h2></header>
  {{ record_ui.render_differences(concurrent_differences) }}
</section>
{% endif %}

<div class="grid">
  <section class="card span-7">
    {% if draft.base_version and own_differences and not is_withdrawal %}
    <header><h2>{{ "이 초안의 수정" if is_stale else "달라지는 내용" }}</h2></header>
    {{ record_ui.render_differences(own_differences) }}
    {% else %}
    <header><h2>{{ "철회할" if is_withdrawal else "게시할" }} 내용</h2></header>
    {{ record_ui.render_description(record, description) }}
    {% endif %}
  </section>
  <div class="stack span-5">
    {% if draft.record_kind != "complex" and not is_withdrawal and not is_stale %}
    <section class="card" aria-label="주민에게 보이는 소식">
      <header><h2>주민에게 보이는 소식</h2></header>
      {% for change in changes if change.kind != "source" %}
      <div class="list-row">
        <div class="item">{{ ui.render_tile(record.subtype) }}<span><strong>{{ record.title }}</strong><span class="secondary">{{ change.text }}</span></span></div>
        <small>{{ change_date|date }}</small>
      </div>
      {% if loop.last %}
      <small>{{ "앱의 소식 탭과 사업의 변경 기록에 올라가요." if change_date >= updates_start_date else "30일이 지난 소식이라 소식 탭에는 오르지 않고, 사업의 변경 기록에만 남아요." }}</small>
      {% endif %}
      {% else %}
      <p class="secondary">소식 탭에 올라가는 변경은 없어요.</p>
      {% endfor %}
    </section>
    {% endif %}
    {{ record_ui.render_location_card(record, build_location_url(request, draft.record_id, draft.id) if draft.record_kind == "project" and not is_withdrawal else none) }}
  </div>
</div>

<form class="action-bar" method="post" action="{{ build_draft_url(request, draft.id, '/rebase' if is_stale else '') }}" novalidate autocomplete="off">
  {{ ui.render_csrf_input(request) }}{{ form.draft_digest }}
  {% if is_stale %}
  {{ form.reason(type="hidden") }}
  <p class="secondary">둘 다 고친 항목은 이 초안의 값을 써요. 합친 결과는 게시하기 전에 다시 볼 수 있어요.</p>
  {{ ui.render_skip_link(next_url) }}
  <button class="button primary">{{ ui.render_icon("git-merge") }}최신 버전과 합치기</button>
  {% else %}
  {{ fields.render_field(form.reason, required=is_withdrawal or "reason" in problem_fields) }}
  {{ ui.render_skip_link(next_url) }}
  <button class="button primary {{ 'danger' if is_withdrawal }}" {{ "disabled" if blocking_problems }}>{{ "철회" if is_withdrawal else "게시" }}{{ "하고 다음" if next_url else "하기" }}</button>
  {% endif %}
</form>
{% endblock %}
