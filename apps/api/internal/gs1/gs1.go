// Package gs1 finds the GTIN in a scanned or typed barcode.
package gs1

import (
	"regexp"
	"strings"
)

const (
	gtinLength       = 14
	gtinIdentifier   = "01"
	elementSeparator = "\x1d"
)

var (
	symbologyPattern   = regexp.MustCompile(`^\][A-Za-z]\d`)
	digitalLinkPattern = regexp.MustCompile(`^(?i:https?)://[^?#]+?/01/(\d+)(?:[/?#]|$)`)
	bracketedPattern   = regexp.MustCompile(`\(01\)(\d{14})(?:\(|$)`)
	gtinPattern        = regexp.MustCompile(`^(?:\d{8}|\d{12,14})$`)
)

// digitCountsBySymbology holds the symbologies that carry a GTIN of one length: EAN-13 and EAN-8.
var digitCountsBySymbology = map[string]int{"]E0": 13, "]E4": 8}

// elementLengthsByPrefix holds the predefined lengths, application identifier included. Every
// other element ends at a separator.
var elementLengthsByPrefix = map[string]int{
	"00": 20, "01": 16, "02": 16, "03": 16, "04": 18, "20": 4, "41": 16,
	"11": 8, "12": 8, "13": 8, "14": 8, "15": 8, "16": 8, "17": 8, "18": 8, "19": 8,
	"31": 10, "32": 10, "33": 10, "34": 10, "35": 10, "36": 10,
}

// BuildLookupKey returns the value by which barcodes are compared: the GTIN-14 when barcode holds
// a valid GTIN, and its trimmed lower-case text otherwise.
func BuildLookupKey(barcode string) string {
	if gtin14, isFound := FindGTIN(barcode); isFound {
		return gtin14
	}
	return strings.ToLower(strings.TrimSpace(barcode))
}

// FindGTIN returns the GTIN-14 in a plain GTIN, a GS1 element string or a GS1 Digital Link. scan may
// start with a symbology identifier. A GTIN with a wrong check digit is not found.
func FindGTIN(scan string) (gtin14 string, isFound bool) {
	digits := extractCandidate(strings.TrimSpace(scan))
	if !gtinPattern.MatchString(digits) {
		return "", false
	}
	gtin14 = strings.Repeat("0", gtinLength-len(digits)) + digits
	if !hasValidCheckDigit(gtin14) {
		return "", false
	}
	return gtin14, true
}

func extractCandidate(scan string) string {
	symbology := symbologyPattern.FindString(scan)
	data := scan[len(symbology):]
	if digitCount, isFixed := digitCountsBySymbology[symbology]; isFixed && len(data) != digitCount {
		return ""
	}
	if gtinPattern.MatchString(data) {
		return data
	}
	for _, pattern := range []*regexp.Regexp{digitalLinkPattern, bracketedPattern} {
		if match := pattern.FindStringSubmatch(data); match != nil {
			return match[1]
		}
	}
	return findGTINElement(data)
}

func findGTINElement(elementString string) string {
	for segment := range strings.SplitSeq(elementString, elementSeparator) {
		for len(segment) >= len(gtinIdentifier) {
			prefix := segment[:len(gtinIdentifier)]
			length, isPredefined := elementLengthsByPrefix[prefix]
			if !isPredefined || len(segment) < length {
				break
			}
			if prefix == gtinIdentifier {
				return segment[len(prefix):length]
			}
			segment = segment[length:]
		}
	}
	return ""
}

func hasValidCheckDigit(gtin14 string) bool {
	weightedSum := 0
	for index, digit := range gtin14 {
		weight := 1
		if index%2 == 0 {
			weight = 3
		}
		weightedSum += weight * int(digit-'0')
	}
	return weightedSum%10 == 0
}
