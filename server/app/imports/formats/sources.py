"""Tells a dataset page from a notice, for the formats whose rows state their own source."""

import re

from app.imports.table.headers import normalize_label

DATASET_WORD_PATTERN = re.compile("현황|목록|일람|통계|데이터(?! ?센터)|(?:정리|집계) ?자료")
NOTICE_WORD_PATTERN = re.compile("고시|공고|보도|발표")


def is_dataset_title(source_title: str, project_title: str) -> bool:
    """Return whether `source_title` names a list of projects, as "고속도로 공사현황" does.

    A title with the longest word of `project_title` is about that project, so its date is news.
    """
    project_name = max(map(normalize_label, re.split(r"[ (\[]", project_title)), key=len)
    return (
        DATASET_WORD_PATTERN.search(source_title) is not None
        and NOTICE_WORD_PATTERN.search(source_title) is None
        and project_name not in normalize_label(source_title)
    )
