package bom

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
)

const (
	maxCycleCount   = 20
	storedEdgeIndex = -1
)

// invalidPath is a cycle, which starts and ends at the parent of its refused edge, or a path deeper
// than MaxDepth. The refused edge is the new edge with the highest index.
type invalidPath struct {
	materialIDs []uuid.UUID
	edgeIndex   int
	isCycle     bool
}

type vertex struct {
	materialID uuid.UUID
	arcs       []arc
	isVisited  bool
	isOnStack  bool
	// height is the length of the longest path down, which starts with deepestArc.
	height     int
	deepestArc arc
}

type arc struct {
	parent, child *vertex
	edgeIndex     int
}

// traversal is a depth-first search, in which an arc to a vertex on the stack closes a cycle.
type traversal struct {
	stack  []arc
	cycles []invalidPath
}

// findInvalidPaths runs in time linear in the number of edges.
func findInvalidPaths(storedEdges, newEdges []Edge) []invalidPath {
	var search traversal
	var highest *vertex
	for _, start := range buildGraph(storedEdges, newEdges) {
		search.visitVertex(start)
		if highest == nil || start.height > highest.height {
			highest = start
		}
	}
	if len(search.cycles) > 0 {
		slices.SortStableFunc(search.cycles, func(a, b invalidPath) int { return cmp.Compare(a.edgeIndex, b.edgeIndex) })
		return slices.CompactFunc(search.cycles, func(a, b invalidPath) bool { return a.edgeIndex == b.edgeIndex })
	}
	if highest.height <= MaxDepth {
		return nil
	}
	var arcs []arc
	for current := highest; current.height > 0; current = current.deepestArc.child {
		arcs = append(arcs, current.deepestArc)
	}
	return []invalidPath{newInvalidPath(arcs, false)}
}

func buildGraph(storedEdges, newEdges []Edge) []*vertex {
	var vertices []*vertex
	vertexByID := map[uuid.UUID]*vertex{}
	getVertex := func(id uuid.UUID) *vertex {
		found := vertexByID[id]
		if found == nil {
			found = &vertex{materialID: id}
			vertexByID[id], vertices = found, append(vertices, found)
		}
		return found
	}
	addArc := func(edge Edge, edgeIndex int) {
		parent := getVertex(edge.ParentID)
		parent.arcs = append(parent.arcs, arc{parent: parent, child: getVertex(edge.ChildID), edgeIndex: edgeIndex})
	}
	for _, edge := range storedEdges {
		addArc(edge, storedEdgeIndex)
	}
	for index, edge := range newEdges {
		addArc(edge, index)
	}
	return vertices
}

func (search *traversal) visitVertex(parent *vertex) {
	if parent.isVisited {
		return
	}
	parent.isVisited, parent.isOnStack = true, true
	for _, next := range parent.arcs {
		search.stack = append(search.stack, next)
		if next.child.isOnStack {
			search.recordCycle(next.child)
		} else {
			search.visitVertex(next.child)
			if next.child.height >= parent.height {
				parent.height, parent.deepestArc = next.child.height+1, next
			}
		}
		search.stack = search.stack[:len(search.stack)-1]
	}
	parent.isOnStack = false
}

func (search *traversal) recordCycle(start *vertex) {
	if len(search.cycles) == maxCycleCount {
		return
	}
	arcs := search.stack[slices.IndexFunc(search.stack, func(entry arc) bool { return entry.parent == start }):]
	refusedIndex := slices.Index(arcs, findRefusedArc(arcs))
	search.cycles = append(search.cycles, newInvalidPath(slices.Concat(arcs[refusedIndex:], arcs[:refusedIndex]), true))
}

func findRefusedArc(arcs []arc) arc {
	return slices.MaxFunc(arcs, func(a, b arc) int { return cmp.Compare(a.edgeIndex, b.edgeIndex) })
}

func newInvalidPath(arcs []arc, isCycle bool) invalidPath {
	materialIDs := []uuid.UUID{arcs[0].parent.materialID}
	for _, entry := range arcs {
		materialIDs = append(materialIDs, entry.child.materialID)
	}
	return invalidPath{materialIDs: materialIDs, edgeIndex: max(0, findRefusedArc(arcs).edgeIndex), isCycle: isCycle}
}
