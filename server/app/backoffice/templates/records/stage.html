{% extends "layout.html" %}
{% import "macros/fields.html" as fields with context %}
{% import "macros/ui.html" as ui %}
{% set section = "/records/" ~ row.kind %}
{% set record_url = build_record_url(request, row.kind, row.id) %}

{% block eyebrow %}{{ ui.render_back_link(record_url, form.record.title) }}{{ ui.render_stage(form.record) }}{% endblock %}
{% block title %}단계 변경{% endblock %}
{% block subtitle %}공사 중은 실제 착공부터, 완료는 쓸 수 있게 된 날부터예요.{% endblock %}

{% block content %}
<form class="stack narrow" method="post" novalidate autocomplete="off" data-unsaved="{{ (request.method == 'POST')|lower }}">
  {{ fields.render_summary() }}
  {{ ui.render_csrf_input(request) }}{{ form.base_version }}
  <section class="card">
    <div class="grid">
      {{ fields.render_segments(form.stage, 6) }}
      {{ fields.render_field(form.actual_date, 6) }}
      {% if form.step_name.choices|length > 1 %}{{ fields.render_field(form.step_name, 6) }}{% endif %}
      {% if form.section_indexes.choices %}
      <div class="field span-12" role="group" aria-label="{{ form.section_indexes.label.text }}">
        <span class="label">{{ form.section_indexes.label.text }}</span>
        <div class="actions">
          {% for choice in form.section_indexes.iter_choices() %}
          <label class="chip"><input type="checkbox" name="section_indexes" value="{{ choice.value }}" {{ "checked" if choice.selected }}>{{ choice.label }}</label>
          {% endfor %}
        </div>
      </div>
      {% endif %}
      <h2 class="span-12">이 변경을 알린 출처</h2>
      {{ fields.render_notice_fields(form.source.form) }}
    </div>
  </section>
  <div class="actions end">
    <a class="button quiet" href="{{ record_url }}">취소</a>
    <button class="button primary">저장하고 미리보기</button>
  </div>
</form>
{% endblock %}
