import grimp


def test_modules_have_no_import_cycle():
    """import-linter finds cycles only between packages, which models may have."""
    graph = grimp.build_graph("tercet", cache_dir=None)

    cyclic_modules = {
        module
        for module in graph.modules
        if graph.find_upstream_modules(module) & graph.find_downstream_modules(module)
    }

    assert cyclic_modules == set()
