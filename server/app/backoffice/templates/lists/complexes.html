{% extends "lists/layout.html" %}
{% import "macros/filters.html" as filter_ui %}
{% import "macros/ui.html" as ui %}
{% set section = "/records/complex" %}

{% block title %}단지{% endblock %}
{% block order %} · 세대수 순{% endblock %}
{% block actions %}<a class="button primary" href="/edit/complex">{{ ui.render_icon("plus") }}새 단지</a>{% endblock %}

{% block filters %}
{% call filter_ui.render_filter_form(filters, "단지명, 주소, 코드 검색") %}
{{ filter_ui.render_select(filters, "region", "지역", get_region_labels()) }}
{{ filter_ui.render_toggle(filters, "lacks_ratios", "용적률·건폐율 없음") }}
{% endcall %}
{% endblock %}

{% block table %}
<thead><tr><th>단지명</th><th class="number">세대수</th><th class="number">용적률</th><th class="number">건폐율</th></tr></thead>
<tbody>
  {% for row in page.rows %}
  <tr>
    <td class="wrapping">{{ ui.render_item(none, row.name, row.address, build_record_url(request, "complex", row.id)) }}</td>
    {% for value, unit in [(row.households, ""), (row.floor_area_ratio, "%"), (row.coverage_ratio, "%")] %}
    <td class="number">{{ value|number ~ unit if value else "정보 없음" }}</td>
    {% endfor %}
  </tr>
  {% endfor %}
</tbody>
{% endblock %}
