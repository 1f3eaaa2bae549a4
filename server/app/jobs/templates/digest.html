{% extends "layout.html" %}

{% macro render_count(label, count, path) %}
<tr>
  <td style="padding: 12px 0; border-top: 1px solid #E6E8EC"><a href="{{ backoffice_url }}{{ path }}" style="color: #172036">{{ label }}</a></td>
  <td style="border-top: 1px solid #E6E8EC; font-weight: 700; text-align: right">{{ "{:,}".format(count) }}건</td>
</tr>
{% endmacro %}

{% block content %}
<table style="width: 100%; border-collapse: collapse">
  {{ render_count("게시 전 초안", summary.draft_count, "/drafts") }}
  {{ render_count("그중 검토 필요", summary.held_draft_count, "/drafts?is_held=true") }}
  {% for item, count in summary.project_counts.items() %}
  {{ render_count(work_item_labels[item], count, "/records/project?work=" ~ item) }}
  {% endfor %}
</table>
{% endblock %}
