"""The app's data notice must state the rules that the server applies."""

import json
from pathlib import Path

import pytest

from app.analytics.queries import RETENTION_PERIOD
from app.publishing.grades import SIZE_THRESHOLDS

RULES_PATH = Path(__file__).parents[3] / "src" / "domain" / "publishedRules.json"


@pytest.fixture
def published_rules():
    return json.loads(RULES_PATH.read_text(encoding="utf-8"))


def test_data_notice_states_size_thresholds_in_metric_order(published_rules):
    assert json.dumps(published_rules["sizeThresholds"]) == json.dumps(SIZE_THRESHOLDS)


def test_data_notice_states_analytics_retention_period(published_rules):
    assert published_rules["analyticsRetentionDays"] == RETENTION_PERIOD.days
