{% extends "document.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}로그인{% endblock %}

{% block body %}
<main class="standalone">
  <form class="card" method="post">
    <img src="/static/logo.svg" alt="" width="56" height="56">
    <div>
      <h1>동네예정 편집실</h1>
      <p class="secondary">공식 자료를 확인하고 주민에게 게시해요.</p>
    </div>
    {{ ui.render_csrf_input(request) }}
    <div class="field">
      <label for="name">이름</label>
      <input id="name" name="name" type="text" value="{{ name }}" autocomplete="username" autocapitalize="none" required {{ "autofocus" if not name }}>
    </div>
    <div class="field">
      <label for="password">비밀번호</label>
      <input id="password" name="password" type="password" autocomplete="current-password" required {{ "autofocus" if name }}>
      {% if message %}<p class="field-error" role="alert">{{ message }}</p>{% endif %}
    </div>
    <button class="button primary large">로그인</button>
  </form>
</main>
{% endblock %}
