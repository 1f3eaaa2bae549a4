{% extends "layout.html" %}

{% block content %}
<p>작업이 바꾸던 내용은 모두 되돌렸고, 내일 같은 시각에 다시 실행해요. 자세한 내용은 서버 로그에 있어요.</p>
<pre style="padding: 14px; border-radius: 12px; background: #F4F5F7; font-size: 13px; white-space: pre-wrap">{{ error }}</pre>
{% endblock %}
