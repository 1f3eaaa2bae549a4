"""The three-way merge of a re-import.

A record's `import_state` holds what each format last stated about it. A value that differs from
every statement was corrected by an editor, and a value that a file repeats is not applied.
"""

from dataclasses import dataclass
from typing import Any

from app.core.enums import STAGE_NAMES, StageName
from app.imports.field_values import FieldValues, list_changed_paths
from app.imports.statements import ImportState, Statement

Source = dict[str, Any]


@dataclass(frozen=True)
class MergeResult:
    values: FieldValues
    # Paths whose new value was not applied, because an editor had corrected them.
    corrected_paths: list[str]
    # Paths whose new value was not applied, because a newer file of another format states them.
    outdated_paths: list[str]


def merge_statement(
    current_values: FieldValues, state: ImportState, namespace: str, statement: Statement
) -> MergeResult:
    """Apply what `statement` changes, relative to the previous statement of `namespace`."""
    previous_values = state.statements[namespace].values if namespace in state.statements else {}
    newer_statements = [
        other
        for other_namespace, other in state.statements.items()
        if other_namespace != namespace and other.stated_at > statement.stated_at
    ]
    result = MergeResult(dict(current_values), corrected_paths=[], outdated_paths=[])
    for path in list_changed_paths(previous_values, statement.values):
        current_value, stated_value = current_values.get(path), statement.values.get(path)
        if stated_value == current_value:
            continue
        if path == "sources":
            result.values[path] = merge_sources(
                current_values[path], previous_values.get(path, []), statement.values[path]
            )
        elif is_corrected(state, path, current_value):
            result.corrected_paths.append(path)
        elif current_value is not None and any(
            newer.values.get(path) == current_value for newer in newer_statements
        ):
            result.outdated_paths.append(path)
        elif stated_value is None:
            del result.values[path]
        else:
            result.values[path] = stated_value
    remove_inapplicable_dates(result.values)
    return result


def is_corrected(state: ImportState, path: str, current_value: Any) -> bool:
    if not state.statements:
        return False
    stated_values = [
        statement.values[path]
        for statement in state.statements.values()
        if path in statement.values
    ]
    return current_value not in (stated_values or [None])


def merge_sources(
    current: list[Source], previous: list[Source], stated: list[Source]
) -> list[Source]:
    """Add the new sources. Each replaces its own earlier edition; other notices stay."""

    def is_replaced(source: Source) -> bool:
        if source in stated or source not in previous:
            return False
        return source["is_dataset"] or any(
            source["url"] == other["url"] or source["title"] == other["title"] for other in stated
        )

    added_sources = [source for source in stated if source not in previous + current]
    return [source for source in current if not is_replaced(source)] + added_sources


def remove_inapplicable_dates(values: FieldValues) -> None:
    """Remove the targets of reached stages and the actual dates of the others."""
    if "current_stage" not in values:
        return
    for stage in STAGE_NAMES:
        is_reached = stage.order <= StageName(values["current_stage"]).order
        for field in ("target_dates", "target_texts") if is_reached else ("actual_dates",):
            values.pop(f"{field}.{stage}", None)
