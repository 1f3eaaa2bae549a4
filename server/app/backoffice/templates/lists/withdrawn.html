{% extends "lists/layout.html" %}
{% import "macros/ui.html" as ui %}
{% set section = "/withdrawn" %}

{% block title %}철회한 항목{% endblock %}
{% block order %} · 앱에는 보이지 않고, 언제든 다시 게시할 수 있어요.{% endblock %}
{% block empty %}{{ ui.render_empty_state("archive", "철회한 항목이 없어요.", "/records/project", "사업 보기") }}{% endblock %}

{% block table %}
<thead><tr><th>이름</th><th>사유</th><th>철회</th></tr></thead>
<tbody>
  {% for row, entry in page.rows %}
  <tr>
    <td class="wrapping">{{ ui.render_item(row.payload.get("subtype") or row.payload.get("mode"), get_payload_title(row.payload), row.id, build_record_url(request, row.kind, row.id)) }}</td>
    <td class="wrapping">{{ entry.reason or "" }}</td>
    <td>{{ entry.author }}<small>{{ entry.published_at|time }}</small></td>
  </tr>
  {% endfor %}
</tbody>
{% endblock %}
