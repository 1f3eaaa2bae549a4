{# Import with context: these macros read `form`. #}
{% import "macros/ui.html" as ui %}

{% macro render_message(field) %}
{% if field.name in form.messages %}
<p class="field-error" id="{{ field.id }}-note" tabindex="-1">{{ form.messages[field.name] }}</p>
{% elif field.description %}
<p class="field-note" id="{{ field.id }}-note">{{ field.description }}</p>
{% endif %}
{% endmacro %}

{% macro render_field(field, span=12) %}
{% set is_invalid = field.name in form.messages %}
<div class="field span-{{ span }}">
  {{ field.label }}
  {{ field(aria_invalid=is_invalid and "true", aria_describedby=field.id ~ "-note" if is_invalid or field.description else false, **kwargs) }}
  {{ render_message(field) }}
</div>
{% endmacro %}

{% macro render_checkbox(field) %}
<label class="checkbox">{{ field(**kwargs) }}{{ field.label.text }}</label>
{% endmacro %}

{% macro render_segments(field, span=12) %}
<div class="field span-{{ span }}">
  <span class="label">{{ field.label.text }}</span>
  <div class="segments" role="radiogroup" aria-label="{{ field.label.text }}">
    {% for choice in field.iter_choices() %}
    <label><input type="radio" name="{{ field.name }}" value="{{ choice.value }}" {{ "checked" if choice.selected }}>{{ choice.label }}</label>
    {% endfor %}
  </div>
  {{ render_message(field) }}
</div>
{% endmacro %}

{% macro render_notice_fields(notice_form, url_span=12) %}
{{ render_field(notice_form.title, 6, required=true) }}
{{ render_field(notice_form.issuer, 3, required=true) }}
{{ render_field(notice_form.published_at, 3, required=true) }}
{{ render_field(notice_form.url, url_span, required=true, inputmode="url") }}
{% endmacro %}

{# The server applies `command` and shows the form again, scrolled to the element `anchor`. #}
{% macro render_command(command, anchor, label, icon) %}
<button class="button small" name="command" value="{{ command }}" formaction="#{{ anchor }}">{{ ui.render_icon(icon, 16) }}{{ label }}</button>
{% endmacro %}

{% macro render_add_command(rows, label) %}
{{ render_command("add " ~ rows.name, rows.name ~ "-" ~ rows|length, label, "plus") }}
{% endmacro %}

{% macro render_row_commands(rows, index) %}
{% set anchor = rows.name ~ "-" ~ (index - 1) if index else rows.name %}
<button class="icon-button" name="command" value="move-up {{ rows[index].name }}" formaction="#{{ anchor }}" aria-label="위로" title="위로" {{ "disabled" if index == 0 }}>{{ ui.render_icon("arrow-up") }}</button>
<button class="icon-button" name="command" value="remove {{ rows[index].name }}" formaction="#{{ anchor }}" aria-label="삭제" title="삭제" {{ "disabled" if rows|length <= rows.min_entries }}>{{ ui.render_icon("trash-2") }}</button>
{% endmacro %}

{% macro render_summary() %}
{% if form.messages %}
{% call ui.render_callout("circle-alert", is_danger=true) %}
<strong>{{ form.messages.get("") or "고칠 곳이 " ~ form.messages|length ~ "군데 있어요." }}</strong>
<p>입력한 내용은 그대로 있어요.</p>
{% endcall %}
{% endif %}
{% endmacro %}
