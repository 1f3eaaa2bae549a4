{% import "macros/ui.html" as ui %}

{% macro render_filter_form(filters, placeholder) %}
<form class="filters" role="search" data-submit-on-change>
  <label class="search-field">
    {{ ui.render_icon("search") }}
    <input type="search" name="q" value="{{ filters.q }}" placeholder="{{ placeholder }}" aria-label="검색어" maxlength="200">
  </label>
  {{ caller() }}
</form>
{% endmacro %}

{% macro render_select(filters, name, label, option_labels) %}
<select name="{{ name }}" aria-label="{{ label }}" class="chip {{ 'active' if filters[name] }}">
  <option value="">{{ label }} 전체</option>
  {% for value, text in option_labels.items() %}
  <option value="{{ value }}" {{ "selected" if value == filters[name] }}>{{ text }}</option>
  {% endfor %}
</select>
{% endmacro %}

{% macro render_toggle(filters, name, label) %}
<label class="chip {{ 'active' if filters[name] }}">
  <input type="checkbox" name="{{ name }}" value="true" {{ "checked" if filters[name] }}>{{ label }}
</label>
{% endmacro %}
