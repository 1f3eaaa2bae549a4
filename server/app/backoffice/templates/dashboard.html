{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% set section = "/" %}

{% macro render_count_card(href, icon, label, count, caption) %}
<a class="card count-card span-3" href="{{ href }}">
  <span>{{ ui.render_icon(icon) }}{{ label }}</span>
  <strong>{{ count|number }}</strong>
  <small>{{ caption }}</small>
</a>
{% endmacro %}

{% block title %}할 일{% endblock %}
{% block subtitle %}{{ today|date }} 기준으로 살펴볼 항목이에요.{% endblock %}
{% block actions %}
<a class="button" href="/edit/project">{{ ui.render_icon("plus") }}새 사업</a>
<a class="button primary" href="/imports">{{ ui.render_icon("upload") }}파일 가져오기</a>
{% endblock %}

{% block content %}
{# When mail itself fails, no alert arrives and this is the only sign. #}
{% set failed_labels = job_runs|selectattr("error")|map(attribute="label")|list %}
{% if failed_labels %}
{% call ui.render_callout("circle-alert", is_danger=true) %}
<strong>예약 작업이 실패했어요: {{ failed_labels|join(", ") }}</strong>
<p>서버 관리자에게 <a class="link" href="#jobs">오류 내용</a>을 알려 주세요.</p>
{% endcall %}
{% endif %}
<div class="grid">
  {{ render_count_card("/drafts", "file-pen-line", "게시 전 초안", summary.draft_count, "검토 필요 " ~ summary.held_draft_count|number ~ "건") }}
  {% for item, icon, caption in [
    ("passed_target", "calendar-clock", "단계가 바뀌었는지 확인해요"),
    ("no_news", "hourglass", "새 고시가 있는지 찾아봐요"),
    ("unknown_location", "map-pin-off", "지도에 나오지 않는 사업이에요"),
  ] %}
  {{ render_count_card("/records/project?work=" ~ item, icon, work_item_labels[item], summary.project_counts[item], caption) }}
  {% endfor %}

  <div class="stack span-6">
    <section class="card">
      <header><h2>최근 초안</h2><a class="more-link" href="/drafts">모두 보기</a></header>
      {% for draft, title in drafts %}
      <div class="list-row">
        {{ ui.render_draft_item(draft, title, build_draft_url(request, draft.id)) }}
        {% if draft.review_note %}<span class="badge danger">검토 필요</span>{% else %}{{ ui.render_draft_badge(draft) }}{% endif %}
      </div>
      {% else %}
      {{ ui.render_empty_state("check", "게시를 기다리는 초안이 없어요.") }}
      {% endfor %}
    </section>
    <section class="card">
      <header><h2>목표 시기가 지난 사업</h2><a class="more-link" href="/records/project?work=passed_target">모두 보기</a></header>
      {% for project, line_id in passed_targets %}
      <div class="list-row">{{ ui.render_project_item(project, build_record_url(request, "line" if line_id else "project", project.id)) }}{{ ui.render_stage(project) }}</div>
      {% else %}
      {{ ui.render_empty_state("check", "목표 시기가 지난 사업이 없어요.") }}
      {% endfor %}
    </section>
  </div>

  <div class="stack span-6">
    <section class="card">
      <header><h2>시·도별 등록 사업</h2></header>
      <table class="coverage">
        <thead>
          <tr>
            <td></td>
            {% for type, label in labels.PROJECT_TYPE_LABELS.items() %}<th><span class="badge {{ type }}">{{ label }}</span></th>{% endfor %}
          </tr>
        </thead>
        <tbody>
          {% for province in get_region_directory().regions if province.level == "province" %}
          <tr>
            <th scope="row">{{ province.short_name }}</th>
            {% for type in labels.PROJECT_TYPE_LABELS %}
            {% set count = coverage[(province.code, type)] %}
            <td>{% if count %}<a href="/records/project?region={{ province.code }}&amp;type={{ type }}">{{ count|number }}</a>{% else %}0{% endif %}</td>
            {% endfor %}
          </tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
    <section class="card" id="jobs">
      <header><h2>예약 작업</h2></header>
      {% for run in job_runs %}
      <div class="list-row">
        <p>{{ run.label }}<small>{{ run.started_at|time }}{{ " · " ~ run.error|truncate(120) if run.error }}</small></p>
        <span class="badge {{ 'danger' if run.error }}">{{ "실패" if run.error else "완료" }}</span>
      </div>
      {% else %}
      <p class="secondary">아직 실행한 작업이 없어요. 집계는 매일 새벽에, 할 일 메일은 아침에 처리해요.</p>
      {% endfor %}
    </section>
  </div>
</div>
{% endblock %}
