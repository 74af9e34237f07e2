package database

import "gorm.io/gorm"

const probeRowCount = 1000

// FindMatches is FindPage for the rows of query, on table, that match an indexed condition. When
// ProbePage does not settle the page, it sorts all matches. The planner alone assumes that matches
// are spread evenly, and reads most of the table to reach clustered ones.
func (keyset Keyset[Row, Key]) FindMatches(query *gorm.DB, table string, condition any, request PageRequest) (Page[Row], error) {
	query = query.Session(&gorm.Session{})
	page, isFinal, err := keyset.ProbePage(query, table, condition, request)
	if err != nil || isFinal {
		return page, err
	}
	following, err := keyset.selectFollowingRows(query.Table(table), request)
	if err != nil {
		return Page[Row]{}, err
	}
	// OFFSET 0 hides the order from the subquery's plan.
	matches := query.Session(&gorm.Session{NewDB: true}).Table("(? OFFSET 0) AS "+table, following.Where(condition))
	return keyset.readPage(matches, request)
}

// ProbePage looks for a page of the rows that match condition among the next probeRowCount rows of
// query, on table. isFinal is false when later rows could add to the page.
func (keyset Keyset[Row, Key]) ProbePage(query *gorm.DB, table string, condition any, request PageRequest) (page Page[Row], isFinal bool, err error) {
	following, err := keyset.selectFollowingRows(query.Table(table), request)
	if err != nil {
		return page, false, err
	}
	following = following.Order(keyset.buildOrder()).Session(&gorm.Session{})
	db := query.Session(&gorm.Session{NewDB: true})
	page, err = keyset.readPage(db.Table("(?) AS "+table, following.Limit(probeRowCount)).Where(condition), request)
	if err != nil || page.NextCursor != nil {
		return page, true, err
	}
	hasLaterRows, err := Exists(following.Offset(probeRowCount))
	return page, !hasLaterRows, err
}

// FindBucketedPage is FindPage for a descending keyset and a query that joins each row to a bucket.
// Buckets are disjoint ranges of Column that start at bucketColumn, so PostgreSQL sorts the rows of
// one bucket at a time and stops at the bucket that fills the page.
func (keyset Keyset[Row, Key]) FindBucketedPage(query *gorm.DB, bucketColumn string, request PageRequest) (Page[Row], error) {
	query, err := keyset.selectFollowingRows(query, request)
	if err != nil {
		return Page[Row]{}, err
	}
	if request.Cursor != nil {
		// selectFollowingRows has validated the cursor.
		after, _ := decodeCursor[Key](*request.Cursor)
		query = query.Where(bucketColumn+" <= ?", after.Key)
	}
	keyset.Column = bucketColumn + " DESC, " + keyset.Column
	return keyset.readPage(query, request)
}
