{% for code, path in base_map.district_paths.items() %}<path class="land {{ 'selected' if code in base_map.selected_codes }}" d="{{ path }}"/>{% endfor %}
{% for path in base_map.dong_paths %}<path class="dong-border" d="{{ path }}"/>{% endfor %}
{% for path in base_map.district_paths.values() %}<path class="district-border" d="{{ path }}"/>{% endfor %}
{% for label in base_map.labels %}
{% if label.kind == "complex" %}
<circle class="complex-dot" cx="{{ label.x }}" cy="{{ label.y }}" r="3.5"/>
{% endif %}
<text class="{{ label.kind }}-label" x="{{ label.x }}" y="{{ label.y }}">{{ label.text }}</text>
{% endfor %}
