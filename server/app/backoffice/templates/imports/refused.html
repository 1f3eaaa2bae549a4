{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% set section = "/imports" %}

{% block eyebrow %}{{ ui.render_back_link(get_list_url(request) or "/imports/" ~ run.id, run.file_name) }}{% endblock %}
{% block title %}아무것도 게시하지 않았어요{% endblock %}
{% block subtitle %}초안 {{ problems|length|number }}건을 먼저 고치거나 버린 뒤 다시 게시해 주세요.{% endblock %}

{% block content %}
<section class="card flush">
  <table class="list">
    <thead><tr><th class="compact">행</th><th>이름</th><th>문제</th></tr></thead>
    <tbody>
      {% for result, review_note, published_kind in page.rows %}
      <tr>
        <td>{{ result.row_number }}</td>
        <td class="wrapping"><a class="link" href="{{ build_draft_url(request, result.draft_id) }}">{{ result.title }}</a></td>
        <td class="wrapping">{{ problems[result.record_id]|map(attribute="message")|join(" ") }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% endblock %}
