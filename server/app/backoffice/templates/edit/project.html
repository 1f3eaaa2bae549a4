{% extends "edit/layout.html" %}
{% import "macros/fields.html" as fields with context %}
{% import "macros/ui.html" as ui %}
{% set is_location_first = request.query_params.get("focus") == "location" %}

{% block eyebrow %}{{ ui.render_back_link(get_list_url(request), "목록") if is_location_first and get_list_url(request) else super() }}{% endblock %}
{% block title %}{{ is_location_first and form.title.data or super() }}{% endblock %}

{% block fields %}
{% if is_location_first %}
{% include "edit/site.html" %}
{% include "edit/basics.html" %}
{% else %}
{% include "edit/basics.html" %}
{% include "edit/site.html" %}
{% endif %}
<section class="card" id="procedure_steps" data-subtypes="{{ procedure_templates|join(' ') }}">
  <header>
    <h2>정비 절차</h2>
    {{ fields.render_command("template", "procedure_steps", "표준 절차 채우기", "list-plus") }}
    {{ fields.render_add_command(form.procedure_steps, "절차 추가") }}
  </header>
  {{ fields.render_message(form.procedure_steps) }}
  {% for step in form.procedure_steps %}
  <div class="grid compact-row" id="{{ step.id }}" role="group" aria-label="절차 {{ loop.index }}">
    {{ fields.render_field(step.form.name, 5, required=true) }}
    {{ fields.render_field(step.form.started_at, 3) }}
    <div class="beside-field span-4">
      {{ fields.render_checkbox(step.form.is_current, data_exclusive=true) }}
      {{ fields.render_row_commands(form.procedure_steps, loop.index0) }}
    </div>
  </div>
  {% else %}
  <p class="secondary">표준 절차를 채운 뒤, 실제 순서와 날짜에 맞게 고쳐 주세요.</p>
  {% endfor %}
</section>
{% include "edit/sources.html" %}
{% endblock %}
