{% extends "lists/layout.html" %}
{% import "macros/filters.html" as filter_ui %}
{% import "macros/ui.html" as ui %}
{% set section = "/drafts" %}

{% block title %}초안{% endblock %}
{% block order %} · 게시하기 전에는 주민에게 보이지 않아요.{% endblock %}

{% block filters %}
{% call filter_ui.render_filter_form(filters, "이름, 코드, 검토할 점, 작성자 검색") %}
{{ filter_ui.render_select(filters, "region", "지역", get_region_labels()) }}
{{ filter_ui.render_toggle(filters, "is_held", "검토 필요만") }}
{% endcall %}
{% endblock %}

{% block empty %}{{ ui.render_empty_state("check", "게시를 기다리는 초안이 없어요.", "/imports", "파일 가져오기") }}{% endblock %}

{% block table %}
<thead><tr><th>이름</th><th>종류</th><th>검토할 점</th><th>작성</th></tr></thead>
<tbody>
  {% for draft, title in page.rows %}
  <tr>
    <td class="wrapping">{{ ui.render_draft_item(draft, title, build_draft_url(request, draft.id)) }}</td>
    <td>{{ ui.render_draft_badge(draft) }}</td>
    <td class="wrapping">{{ draft.review_note or "" }}</td>
    <td>{{ draft.author }}<small>{{ draft.created_at|time }}</small></td>
  </tr>
  {% endfor %}
</tbody>
{% endblock %}
