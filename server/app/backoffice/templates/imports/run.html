{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% set section = "/imports" %}
{% set path = "/imports/" ~ run.id %}

{% block eyebrow %}{{ ui.render_back_link("/imports", "가져오기") }}<span class="badge">{{ import_format.label }}</span>{% endblock %}
{% block title %}{{ run.file_name }}{% endblock %}
{% block subtitle %}{{ run.author }} · {{ run.created_at|time }}{{ " · " ~ run.source.title if run.source }}{% endblock %}

{% block actions %}
{% for suffix, label, is_available in [("original", "원본", has_original), ("report.csv", "전체 결과", true), ("rejected.csv", "오류 행", row_counts.rejected)] if is_available %}
<a class="button" href="{{ path }}/{{ suffix }}">{{ ui.render_icon("download") }}{{ label }}</a>
{% endfor %}
{% endblock %}

{% block content %}
{% if run.absent_columns %}
{% call ui.render_callout("columns-3") %}<strong>파일에 없는 열은 읽지 않았어요.</strong><p>{{ run.absent_columns|join(", ") }}</p>{% endcall %}
{% endif %}
{% if run.missing_titles %}
{% call ui.render_callout("file-search") %}
<details>
  <summary>이전 파일에 있던 {{ run.missing_titles|length|number }}건이 이 파일에는 없어요. 게시한 내용은 그대로 뒀어요.</summary>
  {% for record_id, title in run.missing_titles.items() %}
  <p><a class="link" href="{{ build_record_url(request, import_format.record_kind, record_id) }}">{{ title }}</a></p>
  {% endfor %}
</details>
{% endcall %}
{% endif %}

<nav class="filters" aria-label="결과별 보기">
  {% for name, label in dict(all="전체", pending="게시 전", held="검토 필요", warned="경고", **outcome_labels).items() if row_counts[name] or name == view %}
  <a class="chip {{ 'active' if name == view }}" href="?view={{ name }}" {{ {"aria-current": "true" if name == view else none}|xmlattr }}>{{ label }} <strong>{{ row_counts[name]|number }}</strong></a>
  {% endfor %}
</nav>

<form class="stack" method="post" action="{{ build_url(request, path ~ '/publish') }}">
  {{ ui.render_csrf_input(request) }}
  <section class="card flush">
    {% if page.rows %}
    <table class="list">
      <thead>
        <tr>
          {% if row_counts.pending %}<th class="compact"><input type="checkbox" aria-label="이 쪽의 초안 모두 선택" data-select-all></th>{% endif %}
          <th class="compact">행</th><th class="compact">결과</th><th>이름</th><th>사유와 경고</th>
        </tr>
      </thead>
      <tbody>
        {% for result, review_note, published_kind in page.rows %}
        {% set href = build_draft_url(request, result.draft_id) if result.draft_id else build_record_url(request, published_kind, result.record_id) if published_kind else none %}
        <tr>
          {% if row_counts.pending %}
          <td>{% if result.draft_id %}<input type="checkbox" name="row_number" value="{{ result.row_number }}" aria-label="{{ result.row_number }}행 선택">{% endif %}</td>
          {% endif %}
          <td>{{ result.row_number }}</td>
          <td><span class="badge {{ 'danger' if result.outcome == 'rejected' }}">{{ outcome_labels[result.outcome] }}</span></td>
          {% set has_name = href or result.title %}
          {% if has_name %}
          <td class="wrapping">
            {% if href %}<a class="link" href="{{ href }}">{{ result.title or result.record_id }}</a>{% else %}{{ result.title }}{% endif %}
            {% if result.draft_id %}<span class="badge {{ 'danger' if review_note }}">{{ "검토 필요" if review_note else "게시 전" }}</span>{% endif %}
          </td>
          {% endif %}
          <td class="wrapping" colspan="{{ 1 if has_name else 2 }}">{{ result.reason or "" }}{% for warning in result.warnings %}<small>{{ warning }}</small>{% endfor %}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
    {% else %}
    {{ ui.render_empty_state("inbox", "해당하는 행이 없어요.", "/imports", "다른 파일 가져오기") }}
    {% endif %}
  </section>
  {{ ui.render_pagination(request, page) }}
  {% if row_counts.pending %}
  {% set ready_count = row_counts.pending - row_counts.held %}
  <footer class="action-bar">
    <p class="secondary">{{ "검토가 필요한 " ~ row_counts.held|number ~ "건은 직접 골라야 게시돼요." if row_counts.held else "행을 고르면 일부만 게시할 수 있어요." }}</p>
    <div class="when-unselected">
      <button class="button quiet" name="scope" value="all" formaction="{{ build_url(request, path ~ '/discard') }}" data-confirm="이 파일의 초안 {{ row_counts.pending|number }}건을 모두 버릴까요?">초안 모두 버리기</button>
      {% if ready_count %}<button class="button primary" name="scope" value="all" data-confirm="{{ ready_count|number }}건을 게시할까요? 앱에 바로 반영돼요.">{{ ready_count|number }}건 모두 게시</button>{% endif %}
    </div>
    <div class="when-selected">
      <button class="button quiet" formaction="{{ build_url(request, path ~ '/discard') }}" data-confirm="고른 초안을 버릴까요?">고른 초안 버리기</button>
      <button class="button primary">고른 행 게시</button>
    </div>
  </footer>
  {% elif revertible_point_count %}
  <footer class="action-bar">
    <p class="secondary">주소 좌표 {{ revertible_point_count|number }}건을 바로 반영했어요.</p>
    <button class="button quiet" formaction="{{ path }}/revert-points" data-confirm="이 파일의 주소 좌표를 가져오기 전으로 되돌릴까요?">되돌리기</button>
  </footer>
  {% endif %}
</form>
{% endblock %}
