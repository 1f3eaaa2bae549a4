{# Mail clients ignore style sheets, so the styles are inline. -#}
<!doctype html>
<html lang="ko">
<head><meta charset="utf-8"><title>{{ subject }}</title></head>
<body style="margin: 0; padding: 24px; background: #F4F5F7; color: #172036; font: 15px/1.5 Pretendard, sans-serif">
  <div style="max-width: 480px; margin: 0 auto; padding: 28px; border-radius: 14px; background: #FFFFFF">
    <p style="margin: 0; color: #5F6675; font-size: 13px">동네예정 편집실</p>
    <h1 style="margin: 4px 0 16px; font-size: 20px">{{ subject }}</h1>
    {% block content %}{% endblock %}
    <a href="{{ backoffice_url }}/" style="display: block; margin-top: 20px; padding: 14px; border-radius: 14px; background: #172036; color: #FFFFFF; font-weight: 600; text-align: center; text-decoration: none">편집실 열기</a>
  </div>
</body>
</html>
