{% import "macros/fields.html" as fields with context %}
<section class="card">
  <header><h2>기본 정보</h2></header>
  <div class="grid">
    {{ fields.render_field(form.title, 9, required=true) }}
    <div class="beside-field span-3">{{ fields.render_checkbox(form.is_provisional_name) }}</div>
    {{ fields.render_field(form.id, 3, required=true, readonly=record_id is not none) }}
    {{ fields.render_field(form.mode if kind == "line" else form.subtype, 3, required=true, data_subtype=true) }}
    {{ fields.render_field(form.work_kind, 3) }}
    {{ fields.render_field(form.lifecycle_status, 3) }}
    {{ fields.render_field(form.aliases, rows=2) }}
  </div>
</section>

<section class="card" data-facts>
  <header><h2>규모</h2><output class="secondary" data-proposed-grade></output></header>
  <div class="grid">
    {{ fields.render_field(form.facts.official_kind, 3) }}
    {% for field in form.facts if field.short_name != "official_kind" %}
    {% set is_shared = kind == "project" and field.short_name.endswith("_m2") %}
    {% if is_shared %}
    {{ fields.render_field(field, 2, inputmode="decimal") }}
    {% else %}
    <div class="span-2" data-subtypes="{% for subtype, metrics in size_thresholds.items() if field.short_name in metrics %}{{ subtype }} {% endfor %}">
      {{ fields.render_field(field, inputmode="decimal") }}
    </div>
    {% endif %}
    {% endfor %}
    {{ fields.render_field(form.grade_override, 3) }}
  </div>
</section>

<section class="card">
  <header><h2>단계와 일정</h2><small>2026.03.05, 2026년 3월, 2027 2분기, 2027 하반기, 2028년처럼 적어요.</small></header>
  {{ fields.render_message(form.current_stage) }}
  {% for stage in STAGE_NAMES %}
  <div class="grid stage-row">
    <div class="beside-field span-3">
      <label class="stage-choice">
        <input type="radio" name="current_stage" value="{{ stage }}" {{ "checked" if stage == form.current_stage.data }}>
        {{ labels.STAGE_LABELS[stage] }}<small aria-hidden="true">현재 단계</small>
      </label>
    </div>
    <div class="when-reached">{{ fields.render_field(form.actual_dates[stage], 4) }}</div>
    {% if not loop.first %}
    <div class="when-ahead">
      {{ fields.render_field(form.target_dates[stage], 4) }}
      {{ fields.render_field(form.target_texts[stage], 5) }}
    </div>
    {% endif %}
  </div>
  {% endfor %}
  <div class="grid form-row">{{ fields.render_field(form.other_news_at, 3) }}</div>
</section>
