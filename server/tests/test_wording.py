"""The app has wording for each code that appears in the server's source."""

import ast
import json
import re
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).parents[1]
LOCALE_DIRECTORY = SERVER_DIRECTORY.parent / "src" / "locales" / "en"

ERROR_CODE = re.compile(r"[a-z][a-z0-9_]*")
AUDIT_ACTION = re.compile(r"(?P<prefix>[a-z][A-Za-z]+)\.(?!html$|css$)[a-z][A-Za-z]+")
NOTIFICATION_TYPE = re.compile(r"(?P<prefix>[a-z]+)([A-Z][a-z]+)+(?<!Id)")
COMMAND_LINE_ERROR_CODES = {
    "invalid_ods_code",
    "invalid_organisation_name",
    "ods_code_in_use",
    "schema_outdated",
}


@pytest.fixture(scope="module")
def nodes():
    paths = (SERVER_DIRECTORY / "tercet").rglob("*.py")
    return [node for path in paths for node in ast.walk(ast.parse(path.read_bytes()))]


def load_sections(name):
    paths = LOCALE_DIRECTORY.glob("*.json")
    return [json.loads(path.read_bytes()).get(name, {}) for path in paths]


def find_literals(nodes, pattern):
    return {
        node.value
        for node in nodes
        if isinstance(node, ast.Constant) and pattern.fullmatch(str(node.value))
    }


def list_arguments(nodes, callee_pattern):
    """List the positional arguments of the matching calls."""
    return [
        alternative
        for node in nodes
        if isinstance(node, ast.Call)
        and re.fullmatch(callee_pattern, ast.unparse(node.func))
        for argument in node.args
        for alternative in list_alternatives(argument)
    ]


def list_alternatives(node):
    return [node.body, node.orelse] if isinstance(node, ast.IfExp) else [node]


def list_table_cells(nodes):
    """List the elements of tuples and the values of dictionaries."""
    return [
        cell
        for node in nodes
        if isinstance(node, ast.Tuple | ast.Dict)
        for cell in (node.elts if isinstance(node, ast.Tuple) else node.values)
    ]


def find_unworded_codes(nodes, pattern, callee_pattern, worded_codes):
    """Find the codes that are passed to a callee directly, or through a table or
    another function. The indirect ones are recognised by a known prefix."""
    codes = worded_codes | find_literals(list_arguments(nodes, callee_pattern), pattern)
    prefixes = {match["prefix"] for match in map(pattern.fullmatch, codes) if match}
    candidates = find_literals(
        list_table_cells(nodes) + list_arguments(nodes, r"\w+"), pattern
    )
    codes |= {code for code in candidates if pattern.match(code)["prefix"] in prefixes}
    return codes - worded_codes


def test_every_error_code_has_wording(nodes):
    worded_codes = {code for section in load_sections("errors") for code in section}
    # The first argument of these two is an entity or a field.
    arguments = list_arguments(nodes, r"(?!NotFound|Field)\w+Error")

    codes = find_literals(arguments, ERROR_CODE)

    assert "last_admin" in codes
    assert codes - worded_codes - COMMAND_LINE_ERROR_CODES == set()


def test_every_audit_action_has_wording(nodes):
    worded_actions = {
        f"{entity}.{verb}"
        for section in load_sections("audit")
        for entity, verbs in section.items()
        for verb in verbs
    }

    assert not find_unworded_codes(nodes, AUDIT_ACTION, r"record_\w+", worded_actions)


def test_every_notification_type_has_wording(nodes):
    worded_types = {
        name for section in load_sections("notifications") for name in section
    }

    assert not find_unworded_codes(
        nodes, NOTIFICATION_TYPE, r"notify_\w+", worded_types
    )
