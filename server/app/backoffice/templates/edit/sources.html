{% import "macros/fields.html" as fields with context %}
<section class="card" id="sources">
  <header><h2>출처</h2>{{ fields.render_add_command(form.sources, "출처 추가") }}</header>
  {{ fields.render_message(form.sources) }}
  {% for source in form.sources %}
  <div class="grid form-row" id="{{ source.id }}" role="group" aria-label="출처 {{ loop.index }}">
    {{ fields.render_notice_fields(source.form, url_span=8) }}
    <div class="beside-field span-4">
      {{ fields.render_checkbox(source.form.is_dataset) }}
      {{ fields.render_row_commands(form.sources, loop.index0) }}
    </div>
  </div>
  {% endfor %}
</section>
