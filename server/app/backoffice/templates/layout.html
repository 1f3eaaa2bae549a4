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
  <p class="notice busy-notice" aria-live="polite">{{ ui.render_icon("loader-circle") }}처리하고 있어요. 큰 파일을 가져오거나 게시하는 동안에는 오래 걸릴 수 있어요.</p>
  <dialog aria-labelledby="session-dialog-title" data-session-dialog>
    <form class="card" method="dialog">
      <h2 id="session-dialog-title">아직 보내지 못했어요</h2>
      <p class="secondary">로그인이 끝났거나 서버에 연결할 수 없어요. 입력한 내용은 그대로 있으니, 새 탭에서 로그인한 뒤 다시 눌러 주세요.</p>
      <div class="actions end">
        <button class="button quiet">닫기</button>
        <a class="button primary" href="/" target="_blank" autofocus>새 탭에서 로그인</a>
      </div>
    </form>
  </dialog>
</div>
{% endblock %}
