{% import "macros/fields.html" as fields with context %}
{% import "macros/records.html" as record_ui %}
{% set is_first = is_location_first|default(false) %}
<section class="card" id="location">
  <header><h2>위치</h2><small>주소로 찾거나, 지도를 누르거나, ‘위도, 경도’를 붙여 넣어요.</small></header>
  <div class="grid">
    <div class="grid site-fields span-5" data-point data-editing>
      {{ fields.render_field(form.address, required=kind == "complex", autofocus=is_first and not form.messages, data_enter_command="geocode") }}
      <div class="field span-12">
        {{ fields.render_command("geocode", "top" if is_first else "location", "주소로 위치 찾기", "locate-fixed") }}
        {% if form.geocoded_precision %}
        <p class="field-note" role="status">{{ {
          "exact": "주소와 일치하는 지점을 찾았어요.",
          "approximate": "도로나 동까지만 찾았어요. 정확한 지점을 알면 지도에서 눌러 주세요.",
          "unknown": "이 주소로는 지점을 찾지 못했어요. 읍·면·동을 넣어 보거나 지도에서 눌러 주세요.",
        }[form.geocoded_precision] }}</p>
        {% endif %}
      </div>
      {{ fields.render_field(form.region_code, required=true, data_region=true) }}
      {% if kind == "project" %}{{ fields.render_segments(form.precision) }}{% endif %}
      <div class="when-located">
        {{ fields.render_field(form.lat, 6, required=true, inputmode="decimal", data_lat=true) }}
        {{ fields.render_field(form.lng, 6, required=true, inputmode="decimal", data_lng=true) }}
      </div>
      {% if kind == "project" %}
      <div class="when-approximate">{{ fields.render_field(form.radius_m, 6, required=true, inputmode="numeric", data_radius=true) }}</div>
      {% endif %}
    </div>
    <div class="span-7">{{ record_ui.render_map(form.data.get("subtype"), form.region_code.data) }}</div>
  </div>
</section>
