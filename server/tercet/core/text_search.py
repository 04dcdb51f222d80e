"""Substring search that ignores case, accents and word order."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, true


def build_text_match(
    column: SQLColumnExpression[str], query: str
) -> ColumnElement[bool]:
    """Match rows whose `column` contains every word of `query`.

    Folding is slow, so this suits a few hundred rows at most.
    """
    return build_folded_match(func.fold_text(column, type_=Text), query)


def build_folded_match(
    folded_column: SQLColumnExpression[str], query: str
) -> ColumnElement[bool]:
    """Match like `build_text_match`, on a column that holds the result of fold_text.

    A trigram index on `folded_column` serves this condition.
    """
    # Wildcards are escaped after folding, which can itself produce them.
    patterns = [
        func.regexp_replace(func.fold_text(word), r"[\\%_]", r"\\\&", "g", type_=Text)
        for word in query.split()
    ]
    return and_(true(), *map(folded_column.contains, patterns))
