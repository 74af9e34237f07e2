package mrp

type vertex struct {
	parentLines, componentLines []*BomLine
	lowLevelCode                int
}

type graph struct {
	vertices         []vertex
	topologicalOrder []int
}

// buildGraph sorts the items with Kahn's algorithm, so that each follows all of its parents.
func buildGraph(input Input) (graph, error) {
	vertices := make([]vertex, len(input.Items))
	for index := range input.BomLines {
		line := &input.BomLines[index]
		parent, child := &vertices[line.ParentIndex], &vertices[line.ChildIndex]
		parent.componentLines = append(parent.componentLines, line)
		child.parentLines = append(child.parentLines, line)
	}
	order := make([]int, 0, len(vertices))
	pendingParentCounts := make([]int, len(vertices))
	for index, item := range vertices {
		pendingParentCounts[index] = len(item.parentLines)
		if len(item.parentLines) == 0 {
			order = append(order, index)
		}
	}
	for position := 0; position < len(order); position++ {
		parent := vertices[order[position]]
		for _, line := range parent.componentLines {
			child := &vertices[line.ChildIndex]
			child.lowLevelCode = max(child.lowLevelCode, parent.lowLevelCode+1)
			pendingParentCounts[line.ChildIndex]--
			if pendingParentCounts[line.ChildIndex] == 0 {
				order = append(order, line.ChildIndex)
			}
		}
	}
	if len(order) < len(vertices) {
		return graph{}, ErrCycle
	}
	return graph{vertices: vertices, topologicalOrder: order}, nil
}
