<!doctype html>
<html lang="ko">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · 동네예정 편집실</title>
  <link rel="icon" href="/static/logo.svg">
  {% for name in ["base", "layout", "components", "buttons", "tables", "forms", "map"] %}
  <link rel="stylesheet" href="/static/styles/{{ name }}.css">
  {% endfor %}
  {% for name in ["submissions", "forms", "locationMap"] %}
  <script type="module" blocking="render" src="/static/scripts/{{ name }}.js"></script>
  {% endfor %}
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
