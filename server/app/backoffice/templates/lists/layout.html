{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}

{% block subtitle %}{{ page.row_count|number }}건{% block order %}{% endblock %}{% endblock %}

{% block content %}
{% block filters %}{% endblock %}
<section class="card flush">
  {% if page.rows %}
  <table class="list">{% block table %}{% endblock %}</table>
  {% elif request.query_params.values()|select|list %}
  {{ ui.render_empty_state("search-x", "조건에 맞는 항목이 없어요.", request.url.path, "조건 지우기") }}
  {% else %}
  {% block empty %}{{ ui.render_empty_state("inbox", "아직 게시한 항목이 없어요.", "/imports", "파일 가져오기") }}{% endblock %}
  {% endif %}
</section>
{{ ui.render_pagination(request, page) }}
{% endblock %}
