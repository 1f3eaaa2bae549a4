"""Reads and submits the back office's forms as a browser without scripts would."""

import re
from html import unescape
from html.parser import HTMLParser

from markupsafe import Markup

PASSWORD = "correct horse battery"


class FormReader(HTMLParser):
    """Collects the values that the controls of a page would submit."""

    def __init__(self):
        super().__init__()
        self.values = {}
        self.control_name = None

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        name = attributes.get("name")
        if tag in ("select", "textarea"):
            self.control_name = name
        elif tag == "option" and ("selected" in attributes or self.control_name not in self.values):
            self.values[self.control_name] = attributes["value"]
        elif tag == "input" and name:
            is_checkable = attributes["type"] in ("checkbox", "radio")
            if not is_checkable or "checked" in attributes:
                self.values[name] = attributes.get("value", "")

    def handle_data(self, text):
        if self.lasttag == "textarea" and self.control_name:
            self.values.setdefault(self.control_name, text.strip())


def read_form(page):
    reader = FormReader()
    reader.feed(page.text)
    return reader.values


def read_text(page):
    return Markup(page.text).striptags()


def read_field_errors(page):
    return dict(re.findall(r'class="field-error" id="([\w-]+)-note"[^>]*>([^<]*)', page.text))


def follow_link(client, page, text):
    """Open the first link whose text contains `text`."""
    links = re.findall(r'<a [^>]*href="([^"]*)"[^>]*>(.*?)</a>', page.text, re.DOTALL)
    return client.get(next(unescape(href) for href, content in links if text in content))


def submit_form(client, page, changes=None, *, action=None, files=None):
    """Submit the values on `page` with `changes`, to `action` or else to the page's own URL."""
    return client.post(action or page.url, data=read_form(page) | (changes or {}), files=files)


def sign_in(client, name="민지", password=PASSWORD, path="/sign-in"):
    return submit_form(client, client.get(path), {"name": name, "password": password})


def edit_project(client, changes):
    return submit_form(client, client.get("/edit/project/P-1"), changes)
