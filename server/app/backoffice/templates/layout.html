{% extends "document.html" %}
{% import "macros/ui.html" as ui %}

{% macro render_nav_link(path, label, icon) %}
<a href="{{ path }}" {{ {"aria-current": "page" if path == section else none}|xmlattr }}>{{ ui.render_icon(icon) }}{{ label }}</a>
{% endmacro %}

{% block body %}
<div class="shell">
  <aside class="sidebar">
    <a class="brand" href="/"><img src="/static/logo.svg" alt="" width="32" height="32">동네예정 <span>편집실</span></a>
    <nav aria-label="메뉴">
      {{ render_nav_link("/", "할 일", "list-checks") }}
      {{ render_nav_link("/drafts", "초안", "file-pen-line") }}
      {{ render_nav_link("/imports", "가져오기", "upload") }}
      <hr>
      {{ render_nav_link("/records/project", "사업", "map-pin") }}
      {{ render_nav_link("/records/line", "노선", "route") }}
      {{ render_nav_link("/records/complex", "단지", "building-2") }}
      {{ render_nav_link("/withdrawn", "철회한 항목", "archive") }}
    </nav>
    <form class="account" method="post" action="/sign-out">
      {{ ui.render_csrf_input(request) }}
      <span class="avatar" aria-hidden="true">{{ request.session.editor[0]|upper }}</span>
      <strong>{{ request.session.editor }}</strong>
      <button class="icon-button" aria-label="로그아웃" title="로그아웃">{{ ui.render_icon("log-out") }}</button>
    </form>
  </aside>
  <main>
    {% if notice %}
    <p class="notice" role="status">
      {{ ui.render_icon("info") }}<span>{{ notice.text }}</span>
      {% if notice.record_path %}<a href="{{ notice.record_path }}">게시한 내용 보기</a>{% endif %}
    </p>
    {% endif %}
    <header class="page-header">
      <div>
        <div class="eyebrow">{% block eyebrow %}{% endblock %}</div>
        <h1>{{ self.title() }}</h1>
        <p class="secondary">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </header>
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
