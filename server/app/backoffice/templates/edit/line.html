{% extends "edit/layout.html" %}
{% import "macros/fields.html" as fields with context %}
{% import "macros/records.html" as record_ui %}
{% import "macros/ui.html" as ui %}

{% block fields %}
{% include "edit/basics.html" %}
<section class="card">
  <header>
    <h2>노선 지도</h2>
    <output class="secondary" data-map-hint>아래에서 구간이나 역을 고른 뒤 지도를 눌러요.</output>
    <button type="button" class="button small" data-remove-position hidden>{{ ui.render_icon("undo-2", 16) }}마지막 점 지우기</button>
  </header>
  {{ record_ui.render_map("rail", none) }}
  <div class="grid">{{ fields.render_segments(form.precision, 3) }}</div>
</section>

<section class="card" id="sections">
  <header><h2>구간</h2>{{ fields.render_add_command(form.sections, "구간 추가") }}</header>
  {{ fields.render_message(form.sections) }}
  {% for row in form.sections %}
  <div class="grid form-row" id="{{ row.id }}" role="group" aria-label="구간 {{ loop.index }}" data-route>
    {{ fields.render_field(row.form.name, 3, required=true, data_name=true) }}
    {{ fields.render_field(row.form.from_name, 3, required=true) }}
    {{ fields.render_field(row.form.to_name, 3, required=true) }}
    {{ fields.render_field(row.form.stage, 3) }}
    {{ fields.render_field(row.form.coordinates, 6, required=true, rows=1, spellcheck="false", placeholder="지도에 그리거나 파일을 열어요") }}
    <div class="beside-field span-6">
      <div class="actions">
        <button type="button" class="button small" data-edit-on-map="지도를 누를 때마다 선이 이어져요.">{{ ui.render_icon("spline", 16) }}지도에 그리기</button>
        <label class="button small">{{ ui.render_icon("folder-open", 16) }}GeoJSON 파일 열기<input class="visually-hidden" type="file" accept=".geojson,.json"></label>
      </div>
      {{ fields.render_row_commands(form.sections, loop.index0) }}
    </div>
  </div>
  {% endfor %}
</section>

<section class="card" id="nodes">
  <header><h2>역·나들목</h2>{{ fields.render_add_command(form.nodes, "역·나들목 추가") }}</header>
  {{ fields.render_message(form.nodes) }}
  {% for row in form.nodes %}
  <div class="grid compact-row" id="{{ row.id }}" role="group" aria-label="역·나들목 {{ loop.index }}" data-point>
    {{ fields.render_field(row.form.name, 2, required=true, data_name=true) }}
    {{ fields.render_field(row.form.kind, 2) }}
    {{ fields.render_field(row.form.precision, 2, data_precision=true) }}
    {{ fields.render_field(row.form.lat, 2, inputmode="decimal", data_lat=true) }}
    {{ fields.render_field(row.form.lng, 2, inputmode="decimal", data_lng=true) }}
    <div class="beside-field span-2">
      <button type="button" class="icon-button" data-edit-on-map="지도를 눌러 위치를 정해요." aria-label="지도에서 정하기" title="지도에서 정하기">{{ ui.render_icon("map-pin") }}</button>
      {{ fields.render_row_commands(form.nodes, loop.index0) }}
    </div>
  </div>
  {% else %}
  <p class="secondary">역이나 나들목이 없으면, 앱은 노선까지의 대략적인 거리를 보여 줘요.</p>
  {% endfor %}
</section>
{% include "edit/sources.html" %}
{% endblock %}
