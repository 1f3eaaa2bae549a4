{% import "macros/ui.html" as ui %}

{% macro render_source_link(source) %}
<a class="link" href="{{ source.url }}" target="_blank" rel="noreferrer">{{ source.title }}</a>
{% endmacro %}

{% macro render_description(record, description) %}
<dl class="description">
  {% for label, lines in description.items() if label != "출처" %}
  <div><dt>{{ label }}</dt><dd>{% for line in lines %}<p>{{ line }}</p>{% endfor %}</dd></div>
  {% endfor %}
  {% if record.sources is defined %}
  <div>
    <dt>출처</dt>
    <dd>
      {% for source in record.sources %}
      <p>
        {{ render_source_link(source) }}
        <small>{{ source.issuer }} · {{ source.published_at|date }}{{ " · 데이터셋" if source.is_dataset }}</small>
      </p>
      {% endfor %}
    </dd>
  </div>
  {% endif %}
</dl>
{% endmacro %}

{% macro render_compared_lines(lines, other_lines, tag) %}
{% for line in lines %}
<p>{% if line in other_lines %}<span class="secondary">{{ line }}</span>{% else %}<{{ tag }}>{{ line }}</{{ tag }}>{% endif %}</p>
{% else %}
<span class="secondary">없음</span>
{% endfor %}
{% endmacro %}

{% macro render_differences(differences) %}
<table class="differences">
  <thead><tr><th>항목</th><th>바뀌기 전</th><th>바뀐 뒤</th></tr></thead>
  <tbody>
    {% for label, old_lines, new_lines in differences %}
    <tr>
      <th scope="row">{{ label }}</th>
      <td>{{ render_compared_lines(old_lines, new_lines, "del") }}</td>
      <td>{{ render_compared_lines(new_lines, old_lines, "ins") }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endmacro %}

{# The map draws every [data-point] and [data-route] of the page. Without any, it shows the region. #}
{% macro render_map(subtype, region_code) %}
<div class="map {{ TYPE_BY_SUBTYPE.get(subtype, '') }}" data-map data-bounds="{{ get_map_bounds(region_code) }}">
  <svg role="img" aria-label="위치 지도"><g data-layers><g data-base-layer></g><g data-overlay-layer></g></g></svg>
  <div class="map-buttons">
    <button type="button" class="icon-button" data-zoom="0.5" aria-label="확대">{{ ui.render_icon("plus") }}</button>
    <button type="button" class="icon-button" data-zoom="2" aria-label="축소">{{ ui.render_icon("minus") }}</button>
  </div>
  <small class="map-caption">행정구역 개략도</small>
  <p class="map-error" hidden>지도를 불러오지 못했어요. 지도를 움직이면 다시 불러와요.</p>
</div>
{% endmacro %}

{% macro render_location_card(record, edit_url=none) %}
{% if record.sections is defined or record.lat is not none %}
<section class="card flush map-card" aria-label="위치">
  {{ render_map(record.subtype|default(none), record.region_code|default(none)) }}
  {% if edit_url %}<a class="button small" href="{{ edit_url }}">{{ ui.render_icon("map-pin", 16) }}위치 고치기</a>{% endif %}
  {% for section in record.sections|default([]) %}
  <div hidden data-route><textarea>{{ {"coordinates": section.coordinates}|tojson }}</textarea></div>
  {% endfor %}
  {% for point in record.nodes|default([record]) if point.lat is not none %}
  <div hidden data-point>
    <input data-lat value="{{ point.lat }}">
    <input data-lng value="{{ point.lng }}">
    <input data-precision value="{{ point.precision|default('exact') }}">
    <input data-radius value="{{ point.radius_m|default('', true) }}">
    {% if record.nodes is defined %}<input data-name value="{{ point.name }}">{% endif %}
  </div>
  {% endfor %}
</section>
{% else %}
<section class="card">{{ ui.render_empty_state("map-pin-off", "위치가 미확인이라 지도에 나오지 않아요.", edit_url, "위치 정하기") }}</section>
{% endif %}
{% endmacro %}
