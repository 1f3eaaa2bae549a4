{% extends "edit/layout.html" %}
{% import "macros/fields.html" as fields with context %}

{% block fields %}
<section class="card">
  <header><h2>기본 정보</h2></header>
  <div class="grid">
    {{ fields.render_field(form.name, 9, required=true) }}
    {{ fields.render_field(form.id, 3, required=true, readonly=record_id is not none) }}
    {% for field in [form.households, form.floor_area_ratio, form.coverage_ratio, form.completion_year] %}
    {{ fields.render_field(field, 3, inputmode="decimal", placeholder="정보 없음") }}
    {% endfor %}
    {{ fields.render_field(form.aliases, rows=2) }}
  </div>
</section>
{% include "edit/site.html" %}
{% endblock %}
