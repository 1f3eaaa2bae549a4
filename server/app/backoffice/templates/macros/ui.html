{% set SUBTYPE_ICONS = {
  "rail": "train-front", "road": "route", "station": "tram-front", "interchange": "split",
  "industrial_complex": "factory", "logistics_complex": "warehouse", "factory": "cog",
  "school": "graduation-cap", "park": "trees", "hospital": "cross", "cultural_facility": "library",
  "public_office": "landmark", "redevelopment": "land-plot", "reconstruction": "house",
  "small_block": "blocks", "remodeling": "paint-roller",
} %}

{% macro render_icon(name, size=18) %}{{ lucide(name, size=size, aria_hidden="true", class="icon") }}{% endmacro %}

{% macro render_csrf_input(request) %}
<input type="hidden" name="csrf_token" value="{{ get_csrf_token(request) }}">
{% endmacro %}

{# A complex has no subtype. #}
{% macro render_tile(subtype) %}
<span class="tile {{ TYPE_BY_SUBTYPE.get(subtype, '') }}">{{ render_icon(SUBTYPE_ICONS.get(subtype, "building-2"), 20) }}</span>
{% endmacro %}

{% macro render_item(subtype, title, caption, href) %}
<a class="item" href="{{ href }}">
  {{ render_tile(subtype) }}
  <span><strong>{{ title }}</strong><small>{{ caption }}</small></span>
</a>
{% endmacro %}

{% macro render_project_item(project, href) %}
{% set caption = labels.SUBTYPE_LABELS[project.subtype] ~ " · " ~ get_region_directory().get_label(project.region_code) %}
{{ render_item(project.subtype, project.title, caption, href) }}
{% endmacro %}

{% macro render_draft_item(draft, title, href) %}
{% set payload = draft.payload or {} %}
{% set caption = get_region_directory().get_label(payload.region_code) if "region_code" in payload else draft.record_id %}
{{ render_item(payload.get("subtype") or payload.get("mode"), title, caption, href) }}
{% endmacro %}

{% macro render_draft_badge(draft) %}
<span class="badge">{{ "철회" if draft.payload is none else "수정" if draft.base_version else "신규" }}</span>
{% endmacro %}

{% macro render_type_badge(record) %}
{% if record.subtype is defined %}
{% set type = TYPE_BY_SUBTYPE[record.subtype] %}
<span class="badge {{ type }}">{{ labels.PROJECT_TYPE_LABELS[type] }} · {{ labels.SUBTYPE_LABELS[record.subtype] }}</span>
{% else %}
<span class="badge">아파트 단지</span>
{% endif %}
{% endmacro %}

{% macro render_stage(project) %}
<span class="stage {{ TYPE_BY_SUBTYPE[project.subtype] }}">
  {% for stage in STAGE_NAMES %}<i class="{{ 'reached' if stage.order <= project.current_stage.order }}"></i>{% endfor %}
  <span>{{ labels.STAGE_LABELS[project.current_stage] }}</span>
</span>
{% if project.lifecycle_status != "active" %}
<span class="badge danger">{{ labels.LIFECYCLE_STATUS_LABELS[project.lifecycle_status] }}</span>
{% endif %}
{% endmacro %}

{% macro render_back_link(href, label) %}
<a class="back-link" href="{{ href }}">{{ render_icon("chevron-left", 16) }}{{ label }}</a>
{% endmacro %}

{% macro render_skip_link(href) %}
{% if href %}<a class="button quiet" href="{{ href }}">건너뛰기</a>{% endif %}
{% endmacro %}

{% macro render_callout(icon, is_danger=false) %}
<div class="callout {{ 'danger' if is_danger }}" {{ {"role": "alert" if is_danger else none}|xmlattr }}>
  {{ render_icon(icon, 20) }}
  <div>{{ caller() }}</div>
</div>
{% endmacro %}

{% macro render_empty_state(icon, message, href=none, action=none) %}
<div class="empty-state">
  <span>{{ render_icon(icon, 28) }}</span>
  <p>{{ message }}</p>
  {% if href %}<a class="button small" href="{{ href }}">{{ action }}</a>{% endif %}
</div>
{% endmacro %}

{% macro render_page_link(request, number, label, icon, is_enabled) %}
{% set href = "?" ~ request.url.include_query_params(page=number).query if is_enabled else none %}
<a class="icon-button" role="link" {{ {"href": href, "aria-label": label, "aria-disabled": none if is_enabled else "true"}|xmlattr }}>{{ render_icon(icon) }}</a>
{% endmacro %}

{% macro render_pagination(request, page) %}
{% if page.page_count > 1 %}
<nav class="pagination" aria-label="쪽 이동">
  {{ render_page_link(request, 1, "첫 쪽", "chevrons-left", page.number > 1) }}
  {{ render_page_link(request, page.number - 1, "이전 쪽", "chevron-left", page.number > 1) }}
  <span><strong>{{ page.number|number }}</strong> / {{ page.page_count|number }}</span>
  {{ render_page_link(request, page.number + 1, "다음 쪽", "chevron-right", page.number < page.page_count) }}
  {{ render_page_link(request, page.page_count, "마지막 쪽", "chevrons-right", page.number < page.page_count) }}
</nav>
{% endif %}
{% endmacro %}
