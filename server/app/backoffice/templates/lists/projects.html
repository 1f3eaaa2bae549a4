{% extends "lists/layout.html" %}
{% import "macros/filters.html" as filter_ui %}
{% import "macros/ui.html" as ui %}
{% set section = "/records/" ~ kind %}

{% block title %}{{ labels.RECORD_KIND_LABELS[kind] }}{% endblock %}
{% block order %} · 최근 소식 순{% endblock %}
{% block actions %}<a class="button primary" href="/edit/{{ kind }}">{{ ui.render_icon("plus") }}새 {{ self.title() }}</a>{% endblock %}

{% block filters %}
{% call filter_ui.render_filter_form(filters, "이름, 주소, 코드 검색") %}
{{ filter_ui.render_select(filters, "region", "지역", get_region_labels()) }}
{% if kind == "project" %}{{ filter_ui.render_select(filters, "type", "유형", labels.PROJECT_TYPE_LABELS) }}{% endif %}
{{ filter_ui.render_select(filters, "stage", "단계", labels.STAGE_LABELS) }}
{{ filter_ui.render_select(filters, "status", "상태", labels.LIFECYCLE_STATUS_LABELS) }}
{{ filter_ui.render_select(filters, "work", "할 일", work_item_labels) }}
{% endcall %}
{% endblock %}

{% block table %}
<thead><tr><th>이름</th><th>단계</th><th>규모</th><th>위치</th><th>마지막 소식</th></tr></thead>
<tbody>
  {% for project, line_id in page.rows %}
  {% set href = build_location_url(request, project.id) if filters.work == "unknown_location" else build_record_url(request, "line" if line_id else "project", project.id) %}
  <tr>
    <td class="wrapping">{{ ui.render_project_item(project, href) }}</td>
    <td>{{ ui.render_stage(project) }}<small>{{ format_next_target(project) }}</small></td>
    <td>{{ project.grade }}</td>
    <td>{{ labels.PRECISION_LABELS[project.precision] }}</td>
    <td>{{ project.last_activity_at|date }}</td>
  </tr>
  {% endfor %}
</tbody>
{% endblock %}
