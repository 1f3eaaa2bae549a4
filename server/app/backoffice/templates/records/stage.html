{% extends "layout.html" %}
{% import "macros/fields.html" as fields with context %}
{% import "macros/ui.html" as ui %}
{% set section = "/records/" ~ row.kind %}
{% set record_url = build_record_url(request, row.kind, row.id) %}
{% set has_steps = form.step_name.choices|length > 1 %}
{% set CONFIRMATION_EVENTS = {
  "rail": "기본계획 고시나 실시협약", "road": "기본계획 고시, 도로구역 결정이나 실시협약",
  "station": "실시계획 승인", "interchange": "실시계획 승인",
  "industrial_complex": "지정·승인 고시", "logistics_complex": "지정·승인 고시", "factory": "공장설립 승인",
  "school": "투자심사 통과", "park": "실시계획인가나 투자심사 통과", "hospital": "건축허가나 투자심사 통과",
  "cultural_facility": "투자심사 통과", "public_office": "투자심사 통과",
  "redevelopment": "사업시행계획인가", "reconstruction": "사업시행계획인가", "small_block": "사업시행계획인가",
  "remodeling": "리모델링 허가",
} %}

{% block eyebrow %}{{ ui.render_back_link(record_url, form.record.title) }}{{ ui.render_stage(form.record) }}{% endblock %}
{% block title %}단계{{ "·절차" if has_steps }} 변경{% endblock %}
{% block subtitle %}확정은 {{ CONFIRMATION_EVENTS[form.record.subtype] }}부터, 공사 중은 실제 착공부터, 완료는 쓸 수 있게 된 날부터예요.{% endblock %}

{% block content %}
<form class="stack narrow" method="post" novalidate autocomplete="off" data-unsaved="{{ (request.method == 'POST')|lower }}">
  {{ fields.render_summary() }}
  {{ ui.render_csrf_input(request) }}{{ form.base_version }}
  <section class="card">
    <div class="grid">
      {{ fields.render_segments(form.stage, 6) }}
      {% if has_steps %}{{ fields.render_field(form.step_name, 6) }}{% endif %}
      {{ fields.render_field(form.actual_date, 6) }}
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
