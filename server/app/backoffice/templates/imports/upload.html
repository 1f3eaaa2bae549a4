{% extends "layout.html" %}
{% import "macros/fields.html" as fields with context %}
{% import "macros/ui.html" as ui %}
{% set section = "/imports" %}

{% block title %}가져오기{% endblock %}
{% block subtitle %}파일을 올리면 초안이 돼요. 행마다 결과를 확인한 뒤 게시해요.{% endblock %}

{% block content %}
<form class="card upload-form" method="post" action="/imports" enctype="multipart/form-data" novalidate>
  {{ ui.render_csrf_input(request) }}
  <div class="grid">
    {{ fields.render_field(form.format_name, 6) }}
    {{ fields.render_field(form.file, 6, required=true, data_max_bytes=limits.MAX_FILE_BYTES, data_size_message="파일이 너무 커요. 나누어 올려 주세요.") }}
    <div class="when-source-required">
      <p class="span-12"><strong>파일의 출처</strong><small>기관 파일에는 고시 주소가 없어서, 내려받은 페이지를 모든 행의 출처로 써요. 발행일에는 파일의 기준일을 적어요.</small></p>
    </div>
    <div class="when-source-optional">
      <p class="span-12"><strong>파일의 출처 (선택)</strong><small>발행일에 파일의 기준일을 적으면 더 새로운 값만 반영해요. 모두 비워 두면 게시된 값을 바꾸는 행은 검토 필요로 남아요.</small></p>
    </div>
    <div class="when-source-accepted">
      {{ fields.render_notice_fields(form.source.form) }}
    </div>
  </div>
  <div class="list-row">
    <p><small>CSV, Excel, HWPX, GeoJSON · {{ limits.MAX_FILE_BYTES // limits.MEGABYTE }}MB, 압축을 풀어 {{ limits.MAX_UNPACKED_BYTES // limits.MEGABYTE }}MB, {{ limits.MAX_ROW_COUNT|number }}행까지 · 주소 좌표는 초안 없이 바로 반영돼요.</small></p>
    <button class="button primary">{{ ui.render_icon("upload") }}올리고 결과 보기</button>
  </div>
  <details>
    <summary>빈 양식 내려받기</summary>
    <div class="actions">
      {% for name, import_format in formats.items() if import_format.has_template %}
      <a class="button small" href="/imports/templates/{{ name }}.csv">{{ ui.render_icon("download", 16) }}{{ import_format.label }}</a>
      {% endfor %}
    </div>
  </details>
</form>

<section class="card flush" aria-label="가져온 파일">
  {% if page.rows %}
  <table class="list">
    <thead>
      <tr><th>파일</th>{% for label in outcome_labels.values() %}<th class="number">{{ label }}</th>{% endfor %}<th class="number">게시 전</th><th>올린 사람</th></tr>
    </thead>
    <tbody>
      {% for run, draft_count in page.rows %}
      <tr>
        <td class="wrapping">
          <a class="item" href="/imports/{{ run.id }}">
            <span class="tile">{{ ui.render_icon("file-spreadsheet", 20) }}</span>
            <span><strong>{{ run.file_name }}</strong><small>{{ formats[run.format_name].label }}</small></span>
          </a>
        </td>
        {% for outcome in outcome_labels %}
        {% set count = run.outcome_counts[outcome] %}
        <td class="number"><span class="{{ 'badge danger' if count and outcome == 'rejected' }}">{{ count|number }}</span></td>
        {% endfor %}
        <td class="number"><span class="{{ 'badge' if draft_count }}">{{ draft_count|number }}</span></td>
        <td>{{ run.author }}<small>{{ run.created_at|time }}</small></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% else %}
  {{ ui.render_empty_state("file-spreadsheet", "아직 가져온 파일이 없어요. 위에서 첫 파일을 올려 보세요.") }}
  {% endif %}
</section>
{{ ui.render_pagination(request, page) }}
{% endblock %}
